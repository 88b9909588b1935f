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

/** Tiptap's list keymap throws at a gap cursor, so these keys stop here. */
function bindAtGap(commandName) {
  return ({editor}) => {
    const isAtGap = editor.state.selection instanceof GapCursor;
    if (isAtGap) {
      editor.commands[commandName]();
    }
    return isAtGap;
  };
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
    Backspace: bindAtGap('selectNodeBackward'),
    'Mod-Backspace': bindAtGap('selectNodeBackward'),
    Delete: bindAtGap('selectNodeForward'),
    'Mod-Delete': bindAtGap('selectNodeForward'),
    'Mod-a': ({editor}) => editor.commands.command(selectField),
    'Mod-f': ({editor}) => sendRequest(editor, 'find'),
    'Mod-k': ({editor}) => sendRequest(editor, 'editLink'),
  }),
  addProseMirrorPlugins: () => [new Plugin({props: {handleClick}})],
});
