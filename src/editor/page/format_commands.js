// The toolbar's formatting commands. `run` extends a Tiptap command chain, and
// `isActive` and `isEnabled` receive the editor.
import {findCurrentItem} from './checklist';
import {insertDivider, insertTable, setLink} from './insert_commands';

const isOutsideCode = editor => !editor.isActive('codeBlock');
const isOutsideTable = editor => !editor.isActive('table');

function defineMark(name) {
  return {
    run: chain => chain.toggleMark(name),
    isActive: editor => editor.isActive(name),
    isEnabled: isOutsideCode,
  };
}

function defineColor(name) {
  return {
    ...defineMark(name),
    run: (chain, colorId) =>
      colorId ? chain.setMark(name, {colorId}) : chain.unsetMark(name),
  };
}

function defineHeading(level) {
  return {
    run: chain => chain.toggleHeading({level}),
    isActive: editor => editor.isActive('heading', {level}),
    isEnabled: isOutsideTable,
  };
}

/** Only the innermost list at the caret is active. */
function defineList(name, itemName) {
  return {
    run: chain => chain.toggleList(name, itemName),
    isActive: ({state: {selection}}) =>
      findCurrentItem(selection) !== null &&
      selection.$from.node(-2).type.name === name,
  };
}

function defineIndent(commandName) {
  return {
    run: chain =>
      chain.command(({commands, tr}) => {
        const item = findCurrentItem(tr.selection);
        return item !== null && commands[commandName](item.node.type);
      }),
    isEnabled(editor) {
      const item = findCurrentItem(editor.state.selection);
      return item !== null && editor.can()[commandName](item.node.type);
    },
  };
}

/** Left alignment is the default, and is stored as a null `textAlign`. */
function defineAlignment(textAlign) {
  return {
    run: chain =>
      textAlign ? chain.setTextAlign(textAlign) : chain.unsetTextAlign(),
    isActive: ({state}) =>
      state.selection.$from.parent.attrs.textAlign === textAlign,
    isEnabled: isOutsideCode,
  };
}

/** A quote cannot be inside a list item, so the item leaves its list first. */
function toggleQuote({can, chain}) {
  return (can().toggleBlockquote() ? chain() : chain().clearNodes())
    .toggleBlockquote()
    .run();
}

/** Lists, and so their ticks, are structure rather than formatting. */
function clearFormatting({editor, tr}) {
  for (const {$from, $to} of tr.selection.ranges) {
    tr.removeMark($from.pos, $to.pos);
    tr.setBlockType($from.pos, $to.pos, editor.schema.nodes.paragraph);
  }
  tr.setStoredMarks([]);
  return true;
}

export const FORMAT_COMMANDS = {
  bold: defineMark('bold'),
  italic: defineMark('italic'),
  underline: defineMark('underline'),
  strike: defineMark('strike'),
  code: defineMark('code'),
  textColor: defineColor('textColor'),
  highlight: defineColor('highlight'),
  link: {
    ...defineMark('link'),
    run: (chain, link) => chain.command(setLink(link)),
  },
  removeLink: {run: chain => chain.unsetLink()},
  clearFormatting: {run: chain => chain.command(clearFormatting)},

  heading1: defineHeading(1),
  heading2: defineHeading(2),
  heading3: defineHeading(3),
  bulletList: defineList('bulletList', 'listItem'),
  orderedList: defineList('orderedList', 'listItem'),
  taskList: defineList('taskList', 'taskItem'),
  indent: defineIndent('sinkListItem'),
  outdent: defineIndent('liftListItem'),
  alignLeft: defineAlignment(null),
  alignCenter: defineAlignment('center'),
  alignRight: defineAlignment('right'),
  quote: {
    run: chain => chain.command(toggleQuote),
    isActive: editor => editor.isActive('blockquote'),
    isEnabled: isOutsideTable,
  },
  codeBlock: {
    run: chain => chain.toggleCodeBlock(),
    isActive: editor => editor.isActive('codeBlock'),
    isEnabled: isOutsideTable,
  },
  divider: {run: chain => chain.command(insertDivider)},

  table: {
    run: chain => chain.command(insertTable),
    isActive: editor => editor.isActive('table'),
  },
  addRow: {run: chain => chain.addRowAfter()},
  addColumn: {run: chain => chain.addColumnAfter()},
  deleteRow: {run: chain => chain.deleteRow()},
  deleteColumn: {run: chain => chain.deleteColumn()},
  deleteTable: {run: chain => chain.deleteTable()},
};
