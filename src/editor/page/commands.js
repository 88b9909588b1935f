// The commands that the app can run by name.
import {TextSelection} from '@tiptap/pm/state';
import {findNext, findPrev} from 'prosemirror-search';
import {clearChecked, toggleItemByIndex, uncheckAll} from './checklist';
import {copySelection} from './clipboard';
import {
  getMatchIndex,
  replaceAllMatches,
  replaceMatch,
  setFindText,
} from './find';
import {FORMAT_COMMANDS} from './format_commands';
import {
  deletePicture,
  insertPictures,
  replacePicture,
  restoreVersion,
} from './insert_commands';
import {pasteContent} from './paste';
import {getBodyStart} from './schema/title';
import {revealSelection} from './scrolling';
import {markAsAction} from './transactions/undo_groups';

function startAction(editor) {
  return editor.chain().command(({tr}) => Boolean(markAsAction(tr)));
}

/** `createCommand(argument)` returns a Tiptap command, run as one undo step. */
function defineAction(createCommand) {
  return (editor, argument) =>
    startAction(editor).command(createCommand(argument)).run();
}

/** These scroll to the selection afterwards. */
const CARET_COMMANDS = {
  focus: ({view}) => view.hasFocus() || view.focus(),
  selectTitle: editor => editor.commands.setTextSelection(1),
  undo: editor => editor.commands.undo(),
  redo: editor => editor.commands.redo(),
  cut(editor) {
    copySelection(editor, {isCut: true});
    startAction(editor).deleteSelection().run();
  },
  paste: pasteContent,
  insertPictures: defineAction(insertPictures),
  restoreVersion: defineAction(restoreVersion),
  findNext: ({state, view}) => findNext(state, view.dispatch),
  findPrevious: ({state, view}) => findPrev(state, view.dispatch),
  replace: defineAction(replaceMatch),
};

/** These do not scroll to the caret, which can be far from what is on screen. */
const BACKGROUND_COMMANDS = {
  blur: ({view}) => view.dom.blur(),
  copy: editor => copySelection(editor, {isCut: false}),
  find(editor, text) {
    editor.commands.command(setFindText(text));
    if (getMatchIndex(editor.state) !== -1) {
      revealSelection(editor.view);
    }
  },
  replaceAll: defineAction(replaceAllMatches),
  deletePicture: defineAction(deletePicture),
  replacePicture: defineAction(replacePicture),
  toggleItem: defineAction(toggleItemByIndex),
  uncheckAll: defineAction(() => uncheckAll),
  clearChecked: defineAction(() => clearChecked),
};

/** The system's Select All includes the title, which takes no formatting. */
function excludeTitle({tr}) {
  const {doc, selection} = tr;
  const bodyStart = getBodyStart(doc);
  if (selection.from < bodyStart) {
    const $to = doc.resolve(Math.max(selection.to, bodyStart));
    tr.setSelection(TextSelection.between(doc.resolve(bodyStart), $to));
  }
  return true;
}

export function runCommand(editor, name, argument) {
  if (name in BACKGROUND_COMMANDS) {
    BACKGROUND_COMMANDS[name](editor, argument);
    return;
  }
  if (name in FORMAT_COMMANDS) {
    editor.commands.command(excludeTitle);
    FORMAT_COMMANDS[name].run(startAction(editor), argument).run();
  } else {
    CARET_COMMANDS[name](editor, argument);
  }
  revealSelection(editor.view);
}
