import {Extension} from '@tiptap/core';
import {GapCursor} from '@tiptap/pm/gapcursor';
import {Plugin, Selection, TextSelection} from '@tiptap/pm/state';
import {sendRequest} from './app_messages';
import {getBodyStart, isInTitle} from './schema/title';

/** Selects the title or the body, as if they were separate fields. */
function selectField({tr}) {
  const {doc, selection} = tr;
  const bodyStart = getBodyStart(doc);
  const [from, to] = isInTitle(selection.$to)
    ? [1, bodyStart - 1]
    : [bodyStart, doc.content.size];
  tr.setSelection(TextSelection.between(doc.resolve(from), doc.resolve(to)));
  return true;
}

/** Tiptap's list keymap throws at a gap cursor, so a key there stops here. */
function selectAtGap(editor, commandName) {
  const isAtGap = editor.state.selection instanceof GapCursor;
  if (isAtGap) {
    editor.commands[commandName]();
  }
  return isAtGap;
}

/** Only a paragraph can join the list above it, so a heading becomes one first. */
function resetBlockAfterList(editor) {
  const {doc, selection} = editor.state;
  const {$cursor} = selection;
  return (
    $cursor?.parentOffset === 0 &&
    $cursor.parent.type.name !== 'paragraph' &&
    doc.resolve($cursor.before()).nodeBefore?.type.isInGroup('list') === true &&
    editor.commands.setParagraph()
  );
}

function handleBackspace({editor}) {
  return (
    selectAtGap(editor, 'selectNodeBackward') || resetBlockAfterList(editor)
  );
}

function handleDelete({editor}) {
  return selectAtGap(editor, 'selectNodeForward');
}

/** A tap below a final picture, table, divider or code block adds a line. */
function handleClick(view, position, event) {
  const {doc, schema, tr} = view.state;
  const {type} = doc.lastChild;
  const isBelowContent =
    event.clientY > view.dom.lastElementChild.getBoundingClientRect().bottom;
  if (
    !isBelowContent ||
    !(type.isLeaf || type.spec.isolating || type.spec.code)
  ) {
    return false;
  }
  tr.insert(doc.content.size, schema.node('paragraph'));
  view.dispatch(tr.setSelection(Selection.atEnd(tr.doc)).scrollIntoView());
  view.focus();
  return true;
}

export const Navigation = Extension.create({
  name: 'navigation',
  priority: 200,
  addKeyboardShortcuts: () => ({
    Backspace: handleBackspace,
    'Mod-Backspace': handleBackspace,
    Delete: handleDelete,
    'Mod-Delete': handleDelete,
    // If this were left unhandled, the keymap would retry it as Mod-z and undo.
    'Shift-Mod-z'({editor}) {
      editor.commands.redo();
      return true;
    },
    'Mod-a': ({editor}) => editor.commands.command(selectField),
    'Mod-f': ({editor}) => sendRequest(editor, 'find'),
    'Mod-k': ({editor}) => sendRequest(editor, 'editLink'),
  }),
  addProseMirrorPlugins: () => [new Plugin({props: {handleClick}})],
});
