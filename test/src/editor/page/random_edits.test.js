/** @jest-environment ./test/support/page_environment.js */
import fc from 'fast-check';
import {FORMAT_COMMANDS} from '../../../../src/editor/page/format_commands';
import {isNoteHtml} from '../../../../src/rules/html/note_grammar';
import {parseBody} from '../../../../src/rules/html/parse_body';
import {
  buildListHtml,
  buildPicture,
  openInPage,
} from '../../../support/editor_page';
import {buildImageHtml} from '../../../support/records';

const TABLE_HTML =
  '<table><tbody><tr><th><p>Day</p></th><th><p>Cost</p></th></tr><tr><td><p>Friday</p></td><td><p>40</p></td></tr></tbody></table>';

const START_TEXT = {
  title: 'Lisbon',
  bodyHtml: [
    buildImageHtml('first'),
    '<h2>Friday</h2><p>Take <strong>tram</strong>  28<br>early</p>',
    buildImageHtml('middle'),
    buildListHtml('✓Tickets', 'Adapter'),
    '<pre><code>a\n  b</code></pre><blockquote><p>Quote</p></blockquote><hr>',
    TABLE_HTML,
    '<ol><li><p>one</p><ul><li><p>two</p></li></ul></li></ol>',
    buildImageHtml('last'),
  ].join(''),
};

const COMMAND_ARGUMENTS = {
  textColor: 'red',
  highlight: 'yellow',
  link: {href: 'https://example.com/?a=1&b=2', text: 'link'},
  toggleItem: 1,
  find: 'a',
  replaceAll: '<&>',
};
const COMMAND_NAMES = [
  ...Object.keys(FORMAT_COMMANDS),
  'cut',
  'copy',
  'toggleItem',
  'uncheckAll',
  'clearChecked',
  'find',
  'replaceAll',
];

const getPictureIds = ({bodyHtml}) => parseBody(bodyHtml).attachmentIds;

/** Each edit also updates `pictureIds`, the pictures that should be in the note. */
const EDITS = {
  selectRange(page, [start, length]) {
    const {size} = page.editor.state.doc.content;
    page.selectRange(start % size, Math.min(size, (start % size) + length));
  },
  selectDocument: page => page.selectDocument(),
  typeText: (page, text) => page.typeText(text),
  pressKey: (page, [key, modifiers]) => page.pressKey(key, modifiers),
  pasteContent: (page, content) => page.runCommand('paste', content),
  pasteCopy: page => page.runCommand('paste', page.clipboard),
  runCommand(page, name) {
    if (!page.state.disabledCommands.includes(name)) {
      page.runCommand(name, COMMAND_ARGUMENTS[name]);
    }
  },
  attachPicture(page, id, pictureIds) {
    if (!pictureIds.has(id)) {
      pictureIds.add(id);
      page.runCommand('insertPictures', [buildPicture(id)]);
    }
  },
  deletePicture(page, id, pictureIds) {
    pictureIds.delete(id);
    page.runCommand('deletePicture', id);
  },
  restoreVersion(page, argument, pictureIds) {
    getPictureIds(START_TEXT).forEach(id => pictureIds.add(id));
    page.runCommand('restoreVersion', START_TEXT);
  },
};

function defineEdit(name, weight, argument = fc.constant(null)) {
  return {weight, arbitrary: fc.tuple(fc.constant(name), argument)};
}

const edit = fc.oneof(
  defineEdit(
    'selectRange',
    12,
    fc.tuple(fc.nat(400), fc.constantFrom(0, 0, 0, 3, 12, 40)),
  ),
  defineEdit('selectDocument', 1),
  defineEdit(
    'typeText',
    5,
    fc.constantFrom('a', ' b😀', '\n', '- ', '1. ', '[] ', '# ', '> ', '---'),
  ),
  defineEdit(
    'pressKey',
    6,
    fc.constantFrom(
      ['Backspace'],
      ['Delete'],
      ['Tab'],
      ['Enter', {shiftKey: true}],
      ['a', {ctrlKey: true}],
    ),
  ),
  defineEdit(
    'pasteContent',
    3,
    fc.constantFrom(
      {text: 'x\n\n  y'},
      {html: TABLE_HTML},
      {html: '<h1>h</h1><ul><li>i</ul>'},
      {html: '<pre>c\nd</pre>'},
      {html: START_TEXT.bodyHtml},
    ),
  ),
  defineEdit('runCommand', 8, fc.constantFrom(...COMMAND_NAMES)),
  defineEdit('runCommand', 2, fc.constant('cut')),
  defineEdit('pasteCopy', 3),
  defineEdit('attachPicture', 1, fc.constantFrom('new-1', 'new-2')),
  defineEdit('deletePicture', 1, fc.constantFrom('first', 'middle', 'last')),
  defineEdit('restoreVersion', 1),
);

function assertAfterRandomEdits(seed, assertion) {
  const page = openInPage();
  const property = fc.property(
    fc.array(edit, {maxLength: 30, size: 'max'}),
    edits => {
      const pictureIds = new Set(getPictureIds(START_TEXT));
      page.openNote(START_TEXT);
      page.clipboard = {text: 'copy'};
      edits.forEach(([name, argument]) =>
        EDITS[name](page, argument, pictureIds),
      );
      assertion(page, [...pictureIds]);
    },
  );
  fc.assert(property, {seed, numRuns: 50});
}

test('no picture is lost or doubled', () => {
  assertAfterRandomEdits(1, (page, pictureIds) => {
    expect(getPictureIds(page).sort()).toEqual(pictureIds.sort());
  });
});

test('undoing everything gives the start, and redoing gives the end', () => {
  assertAfterRandomEdits(2, page => {
    const endText = page.text;
    page.repeatCommand('undo');
    expect(page.text).toEqual(START_TEXT);
    page.repeatCommand('redo');
    expect(page.text).toEqual(endText);
  });
});

test('saving and reopening changes nothing', () => {
  assertAfterRandomEdits(3, page => {
    const editedDocument = page.editor.getJSON();
    page.openNote(page.text);
    expect(page.editor.getJSON()).toEqual(editedDocument);
  });
});

test('the body stays within the note grammar', () => {
  assertAfterRandomEdits(4, (page, pictureIds) => {
    expect(isNoteHtml(page.bodyHtml, pictureIds)).toBe(true);
  });
});

test('a paste keeps its words apart, wherever the selection is', () => {
  const sources = [
    '<h1>alpha</h1><p>beta</p><h2>gamma</h2>',
    '<ul><li>alpha<ol><li>beta</ol></ul><p>gamma</p>',
    '<pre>alpha</pre><table><tr><td>beta<td>gamma</table>',
  ];
  assertAfterRandomEdits(5, page => {
    for (const html of sources) {
      page.runCommand('paste', {html});
      const text = `${page.title}\n${parseBody(page.bodyHtml).plainText}`;
      expect(text).toMatch(/alpha.*\s+beta\s+gamma/);
      page.runCommand('undo');
    }
  });
});
