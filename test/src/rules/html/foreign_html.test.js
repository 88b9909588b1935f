import {cleanHtml} from '../../../../src/rules/html/clean_html';

function buildWordItem(level, marker, text) {
  return `<p class=MsoListParagraph style='text-indent:-18pt;mso-list:l0 level${level} lfo1'><![if !supportLists]><span
style='mso-list:Ignore'>${marker}<span>&nbsp;&nbsp;
</span></span><![endif]>${text}<o:p></o:p></p>\n\n`;
}

describe('text', () => {
  test.each([
    [
      'a wrapper that cancels its own bold',
      '<b style="font-weight:normal"><p>red<br>green</p><p><span style="font-weight:700">blue</span></p></b>',
      '<p>red<br>green</p><p><strong>blue</strong></p>',
    ],
    [
      'black 28 px web text on white',
      '<span style="color: rgb(0, 0, 0); background-color: #fff; font: 28px Georgia">See <a href="https://example.com" style="color: blue; text-decoration: underline">this</a></span>',
      '<p>See <a href="https://example.com">this</a></p>',
    ],
    [
      'colours',
      '<font color="#ff0000">a</font><span style="background:yellow">b</span>',
      '<p><span data-color="red">a</span><mark data-color="yellow">b</mark></p>',
    ],
    [
      'emphasis in a style sheet',
      '<style>span.s2 {font-style: italic} .xl3 {font-weight: 700}</style><span class="s2">a</span><span class="xl3">b</span>',
      '<p><em>a</em><strong>b</strong></p>',
    ],
    [
      'overlapping emphasis',
      '<b>a <i>b</i></b><i> c</i> <del>d</del>',
      '<p><strong>a <em>b</em></strong><em> c</em> <s>d</s></p>',
    ],
    [
      'indented source with Windows line endings',
      '\ufeff<div>\r\n  one\r\n  <b>\r\n two </b>\r\n three\r\n <br>\r\n four\r\n <i>\r\n</i>\r\n</div>',
      '<p>one <strong>two </strong>three<br>four</p>',
    ],
    [
      'blank lines',
      '<div>a</div><div><br></div><p>b<br></p><br><p><o:p>&nbsp;</o:p></p>',
      '<p>a</p><p></p><p>b</p><p></p><p></p>',
    ],
    [
      'preserved line breaks',
      '<div style="white-space: pre-wrap">a\n\n  b</div>',
      '<p>a<br><br>  b</p>',
    ],
    ['exponents', '10<sup>-3</sup> of H<sub>2</sub>O', '<p>10⁻³ of H₂O</p>'],
    [
      'indented source from Google Docs',
      '<b id="docs-internal-guid-1" style="font-weight:normal">\n\t<i style="white-space:pre-wrap">\n\t\ta\n\t</i>\n\t.\n</b>\n  \n',
      '<p><em>a</em>.</p>',
    ],
    ['a minor heading', '<h5><b>Small</b></h5>', '<h3>Small</h3>'],
    ['hidden text', '<p>a<span style="display:none">b</span></p>', '<p>a</p>'],
    [
      'lines from a code editor',
      '<div style="font-family: Menlo, monospace; white-space: pre"><div><span style="color: #569cd6">if</span> (a &lt; b)</div><br><div>  run()</div></div>',
      '<pre><code>if (a &lt; b)\n\n  run()</code></pre>',
    ],
  ])('converts %s', (name, html, expected) => {
    expect(cleanHtml(html)).toBe(expected);
  });
});

describe('lists', () => {
  test.each([
    [
      'Word bullets',
      buildWordItem(1, '·', 'a') +
        buildWordItem(2, 'o', 'b') +
        buildWordItem(1, '·', 'c'),
      '<ul><li><p>a</p><ul><li><p>b</p></li></ul></li><li><p>c</p></li></ul>',
    ],
    [
      'Word numbering that continues after a paragraph',
      `${buildWordItem(1, '1.', 'a')}<p>b</p>${buildWordItem(1, '2.', 'c')}`,
      '<ol><li><p>a</p></li></ol><p>b</p><ol start="2"><li><p>c</p></li></ol>',
    ],
    [
      'Word letters',
      buildWordItem(1, 'a)', 'one') + buildWordItem(1, 'b)', 'two'),
      '<ol><li><p>one</p></li><li><p>two</p></li></ol>',
    ],
    [
      'a sublist that is a sibling of its item',
      '<ol><li>a</li><ul><li>b</li></ul><li>c</li></ol>',
      '<ol><li><p>a</p><ul><li><p>b</p></li></ul></li><li><p>c</p></li></ol>',
    ],
  ])('converts %s', (name, html, expected) => {
    expect(cleanHtml(html)).toBe(expected);
  });

  test.each([
    [
      'ARIA states',
      '<ul><li aria-checked="true" style="text-decoration:line-through">a</li><li aria-checked="false">b</li></ul>',
    ],
    [
      'inputs',
      '<ul><li><input type="checkbox" checked>a</li><li><input type="checkbox">b</li></ul>',
    ],
    [
      'Apple Notes bullets',
      '<style>ul.ul1 {list-style-type: "✓"} ul.ul2 {list-style-type: circle}</style><ul class="ul1"><li>a</li></ul><ul class="ul2"><li>b</li></ul>',
    ],
  ])('reads a check list from %s', (name, html) => {
    expect(cleanHtml(html)).toBe(
      '<ul data-type="taskList"><li data-checked="true"><p>a</p></li><li data-checked="false"><p>b</p></li></ul>',
    );
  });
});

describe('tables', () => {
  const buildTable = rows =>
    `<table><tbody>${rows
      .map(row => row.map(text => `<td><p>${text}</p></td>`).join(''))
      .map(cells => `<tr>${cells}</tr>`)
      .join('')}</tbody></table>`;

  test('cells keep their columns when merged cells are split', () => {
    const html =
      '<table><tr><td rowspan=2>a<td colspan=2>b<tr><td>c<td>d<tr><td>e</table>';
    expect(cleanHtml(html)).toBe(
      buildTable([
        ['a', 'b', ''],
        ['', 'c', 'd'],
        ['e', '', ''],
      ]),
    );
  });

  test('a layout table is unwrapped', () => {
    const table = buildTable([['a', 'b']]);
    expect(cleanHtml(`<table><tr><td>Hello<td>${table}</table>`)).toBe(
      `<p>Hello</p>${table}`,
    );
  });
});
