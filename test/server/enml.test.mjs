import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import {isValidEnml} from '../../dev/server/stand_ins/evernote/note_validation.mjs';
import {convertToEnml} from '../../server/src/cloud/evernote/enml.js';

const IMAGE = '<img src="data:image/png;base64,YWJj">';

const CASES = {
  'text stays text': [
    '<p>&lt;b&gt; &amp; a&nbsp;🥛</p>',
    '<p>&lt;b&gt; &amp; a\u00a0🥛</p>',
  ],
  'characters that XML forbids are dropped': [
    '<p>a\u0008\ud800\uffffb</p>',
    '<p>ab</p>',
  ],
  'void elements are closed': ['<p>a<br>b</p><hr>', '<p>a<br/>b</p><hr/>'],
  'only allowed attributes remain': [
    '<p id="a" class="b" data-c="d" onclick="e" style="color:red">x</p>',
    '<p style="color:red">x</p>',
  ],
  'a highlight becomes a span': [
    '<mark style="background:yellow">x</mark>',
    '<span style="background:yellow">x</span>',
  ],
  'the head and scripts are dropped': [
    '<html><head><title>t</title></head><body><script>s</script>x</body></html>',
    'x',
  ],
  'an unsafe link loses its address': [
    '<a href="data:text/html,x">x</a>',
    '<a>x</a>',
  ],
  'a picture refers to the MD5 of its bytes': [
    IMAGE,
    '<en-media type="image/png" hash="900150983cd24fb0d6963f7d28e17f72"/>',
  ],
  'nested check list items become checkboxes': [
    '<ul><li data-checked="true"><p>☑\ufe0e a</p><ul><li data-checked="false"><p>☐ b</p></li></ul></li></ul>',
    '<ul><li><p><en-todo checked="true"/>a</p><ul><li><p><en-todo checked="false"/>b</p></li></ul></li></ul>',
  ],
};

describe('ENML', () => {
  for (const [name, [html, expected]] of Object.entries(CASES)) {
    test(name, () => {
      const [, body] = convertToEnml(html).content.match(
        /<en-note>(.*)<\/en-note>/s,
      );
      assert.equal(body, expected);
    });
  }

  test('a repeated picture is one resource', () => {
    assert.equal(convertToEnml(IMAGE + IMAGE).resources.length, 1);
  });

  test('extreme nesting is refused', () => {
    assert.throws(() => convertToEnml('<b>'.repeat(1e6)), {code: 'rejected'});
  });

  test('more than 5 MB of markup is refused', () => {
    assert.throws(() => convertToEnml('a'.repeat(6e6)), {code: 'too_large'});
  });

  test('pictures do not count towards the 5 MB', () => {
    const html = `<img src="data:image/png;base64,${'A'.repeat(24e6)}">牛`;
    assert.equal(convertToEnml(html).resources.length, 1);
  });

  test('any HTML converts to valid ENML', () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        IMAGE,
        '<p>',
        '</p>',
        '<br>',
        '<input>',
        '<figure>',
        '<li data-checked="true">',
        '<a href="https:',
        '">',
        '<!--',
        ']]>',
        '&#0;',
        '&',
      ),
      fc.string({unit: 'binary'}),
    );
    fc.assert(
      fc.property(fc.array(fragment), fragments => {
        const {content, resources} = convertToEnml(fragments.join(''));
        assert.ok(isValidEnml(content, resources));
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
