// Tiptap's blocks, narrowed to the grammar in rules/html/note_grammar.js.
import {Node} from '@tiptap/core';
import {CodeBlock} from '@tiptap/extension-code-block';
import {ListItem, TaskList} from '@tiptap/extension-list';
import {Table, TableCell, TableHeader, TableRow} from '@tiptap/extension-table';
import {TextAlign} from '@tiptap/extension-text-align';
import {MIN_CELL_WIDTH} from '../../note_metrics';

export const ITEM_CONTENT = 'paragraph (paragraph | list)*';
const CELL_CONTENT = '(paragraph | list)+';

const NoteDocument = Node.create({
  name: 'doc',
  topNode: true,
  content: 'title (block | topLevel)+',
  addStorage: () => ({noteType: 'memo'}),
});

const Alignment = TextAlign.extend({
  addKeyboardShortcuts() {
    return {
      ...this.parent(),
      'Mod-Shift-l': ({editor}) => editor.commands.unsetTextAlign(),
    };
  },
}).configure({
  types: ['heading', 'paragraph'],
  alignments: ['center', 'right'],
});

/** A node view keeps the `dir` attribute out of the stored HTML. */
function createListItemView() {
  const dom = document.createElement('li');
  dom.dir = 'auto';
  return {dom, contentDOM: dom};
}

export const BLOCK_EXTENSIONS = [
  NoteDocument,
  Alignment,
  CodeBlock.extend({
    addAttributes: () => ({}),
    renderHTML: () => ['pre', ['code', 0]],
  }),
  ListItem.extend({
    content: ITEM_CONTENT,
    addNodeView: () => createListItemView,
  }),
  TaskList,
  Table.extend({
    group: 'topLevel',
    renderHTML: () => ['table', ['tbody', 0]],
  }).configure({cellMinWidth: MIN_CELL_WIDTH}),
  TableRow,
  TableCell.extend({content: CELL_CONTENT, renderHTML: () => ['td', 0]}),
  TableHeader.extend({content: CELL_CONTENT, renderHTML: () => ['th', 0]}),
];
