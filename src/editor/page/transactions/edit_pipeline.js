import {Extension} from '@tiptap/core';
import {isHistoryTransaction} from '@tiptap/pm/history';
import {showNotice} from '../app_messages';
import {
  getLimitMessage,
  moveTitleOverflow,
  TITLE_OVERFLOW_MESSAGE,
} from './limits';
import {replaceNewlines} from './newlines';
import {PICTURE_KEPT_MESSAGE, preservePictures} from './picture_guard';
import {groupUndoStep} from './undo_groups';

/** Returns a transaction with only the selection and stored marks of `tr`. */
function dropSteps(state, tr) {
  return state.tr
    .setSelection(tr.selection.getBookmark().resolve(state.doc))
    .setStoredMarks(tr.storedMarks);
}

/**
 * Applies a note's invariants to every edit. They extend the edit's own
 * transaction, so that one Undo reverses both.
 */
export const EditPipeline = Extension.create({
  name: 'editPipeline',
  addStorage: () => ({previousEdit: null}),

  dispatchTransaction({transaction: tr, next}) {
    const {editor, storage} = this;
    if (!tr.docChanged || isHistoryTransaction(tr)) {
      next(tr);
      return;
    }
    const didRestorePicture = preservePictures(tr);
    replaceNewlines(tr);
    if (moveTitleOverflow(tr)) {
      showNotice(editor, TITLE_OVERFLOW_MESSAGE);
    }

    const limitMessage = getLimitMessage(tr);
    if (limitMessage) {
      showNotice(editor, limitMessage);
    } else if (!tr.doc.eq(tr.before)) {
      storage.previousEdit = groupUndoStep(tr, storage.previousEdit);
      next(tr);
    } else if (didRestorePicture) {
      showNotice(editor, PICTURE_KEPT_MESSAGE);
    } else {
      next(dropSteps(editor.state, tr));
    }
  },
});
