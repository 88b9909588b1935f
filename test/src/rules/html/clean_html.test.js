import fc from 'fast-check';
import {cleanHtml} from '../../../../src/rules/html/clean_html';
import {isNoteHtml} from '../../../../src/rules/html/note_grammar';
import {parseBody} from '../../../../src/rules/html/parse_body';

const attachmentIds = ['photo-1', 'photo-2'];

describe('note HTML', () => {
  test.each([
    '',
    '<p>  two  spaces\tand a tab </p><p></p><p>&lt;d&gt; &amp; e&nbsp;</p>',
    '<h1 style="text-align: center;"><strong>Title</strong></h1><hr>',
    '<p>one<br><br>two<br></p>',
    '<p><em><a href="https://example.com/?a=1&amp;b=2"><u>link</u></a></em></p>',
    '<p><span data-color="red"><mark data-color="yellow">both</mark></span></p>',
    '<ol start="3"><li><p>a</p><ul><li><p>b</p></li></ul><p>c</p></li></ol>',
    '<ul data-type="taskList"><li data-checked="true"><p><s>a</s></p></li></ul>',
    '<blockquote><pre><code>\n  indented\n</code></pre></blockquote>',
    '<table><tbody><tr><th><p>only cell</p></th></tr></tbody></table>',
    '<img data-attachment-id="photo-1"><img data-attachment-id="photo-2">',
  ])('is unchanged: %s', html => {
    expect(cleanHtml(html, {attachmentIds})).toBe(html);
  });
});

describe('active content', () => {
  test.each([
    '<p>text</p><script>fetch("/script")</script>',
    '<p onclick="fetch(1)" onmouseover=fetch(1)>text</p>',
    '<p><a href="javascript:fetch(1)">text</a></p>',
    '<p><a href=" jAvAsCrIpT&colon;fetch(1)">text</a></p>',
    '<p><a href="data:text/html,page">text</a></p>',
    '<p><a href="file:///notes.db">text</a></p>',
    '<p><a href="tuckleaf://memo">text</a></p>',
    '<p>text<img src="https://example.com/a.png" onerror="fetch(1)"></p>',
    '<p style="background: url(https://example.com/a.png)">text</p>',
    '<link rel="stylesheet" href="https://example.com/a.css"><p>text</p>',
    '<style>@import "https://example.com/a.css";</style><p>text</p>',
    '<iframe src="https://example.com">frame</iframe><p>text</p>',
    '<svg onload="fetch(1)"><text>vector</text></svg><p>text</p>',
    '<meta http-equiv="refresh" content="0;https://example.com"><p>text</p>',
    '<p><span data-color="red&quot; onclick=&quot;fetch(1)">text</span></p>',
    '<p>text</p><img src="https://example.com/cut-off',
    '<constructor><p>text</p></constructor>',
  ])('is removed: %s', html => {
    expect(cleanHtml(html)).toBe('<p>text</p>');
  });

  test('a quote in a link address stays inside the attribute', () => {
    expect(cleanHtml("<a href='https://example.com/\"><b>'>text</a>")).toBe(
      '<p><a href="https://example.com/&quot;%3E%3Cb%3E">text</a></p>',
    );
  });
});

describe('pictures', () => {
  test('an unknown attachment id is removed', () => {
    const html = '<p> a  b </p><img data-attachment-id="other">';
    expect(cleanHtml(html, {attachmentIds})).toBe('<p> a  b </p>');
  });

  test('a repeated attachment id is kept once', () => {
    const picture = '<img data-attachment-id="photo-1">';
    expect(cleanHtml(picture + picture, {attachmentIds})).toBe(picture);
  });

  test('a nested picture follows its container', () => {
    const html = '<ul><li>a<img data-attachment-id="photo-1"></li></ul>';
    expect(cleanHtml(html, {attachmentIds})).toBe(
      '<ul><li><p>a</p></li></ul><img data-attachment-id="photo-1">',
    );
  });
});

describe('limits', () => {
  const nestQuotes = depth =>
    `${'<blockquote>'.repeat(depth - 1)}<p>a</p>${'</blockquote>'.repeat(depth - 1)}`;

  test('a depth of 50 is accepted', () => {
    expect(cleanHtml(nestQuotes(50))).toBe(nestQuotes(50));
  });

  test('a depth of 51 is refused', () => {
    expect(() => cleanHtml(nestQuotes(51))).toThrow('up to 50 levels');
  });

  test('wrappers do not count towards the depth', () => {
    expect(cleanHtml(`${'<div>'.repeat(120)}a`)).toBe('<p>a</p>');
  });

  test('100,000 unclosed tags are refused without a stack overflow', () => {
    expect(() => cleanHtml('<div>'.repeat(100000))).toThrow('up to 50 levels');
  });

  test.each([
    ['20 MB of text', 'a'.repeat(20 * 2 ** 20)],
    ['over 1 MB in UTF-8', `<p>${'語'.repeat(400000)}</p>`],
    [
      'merged cells that expand past 1 MB',
      `<table>${'<tr><td colspan="100">a'.repeat(2000)}</table>`,
    ],
  ])('%s is refused', (name, html) => {
    expect(() => cleanHtml(html)).toThrow('up to 1 MB');
  });
});

describe('random markup', () => {
  const tagNames =
    'p div h2 h5 ul ol li blockquote pre code table tr td th caption b i span mark br hr'.split(
      ' ',
    );
  const fragment = fc.oneof(
    fc.constantFrom(...tagNames).map(name => `<${name}>`),
    fc.constantFrom(...tagNames).map(name => `</${name}>`),
    fc.constantFrom('word', ' word\n', '\n', '&', '&#0;', '\u0007', '>', ' < '),
    fc.constantFrom(
      '<a href="https://example.com">',
      '<li data-checked="true">',
      '<table><tr><td colspan="2" rowspan="2">',
      '<p style="mso-list:l0 level2 lfo1">',
      '<span style="color: rgb(1px 2 3); background: hsl(">',
      '<img data-attachment-id="photo-1">',
    ),
  );
  const markup = fc
    .array(fragment, {maxLength: 40, size: 'max'})
    .map(parts => parts.join(''));
  const assertForMarkup = assertion =>
    fc.assert(fc.property(markup, assertion), {seed: 3, numRuns: 1000});

  test('becomes note HTML', () => {
    assertForMarkup(html => {
      const noteHtml = cleanHtml(html, {attachmentIds});
      expect(isNoteHtml(noteHtml, attachmentIds)).toBe(true);
    });
  });

  test('keeps every word once', () => {
    assertForMarkup(html => {
      const {plainText} = parseBody(cleanHtml(html));
      expect(plainText.match(/word/g)).toEqual(html.match(/word/g));
    });
  });
});
