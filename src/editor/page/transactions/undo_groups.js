// An undo step is one word of typing or deleting, or one other action.
import {closeHistory} from '@tiptap/pm/history';
import {ReplaceStep} from '@tiptap/pm/transform';

export const UNDO_OPTIONS = {depth: 500, newGroupDelay: 5000};

const ACTION_KEY = 'isAction';

/** Makes `tr` an undo step of its own, even if it only inserts text. */
export function markAsAction(tr) {
  return tr.setMeta(ACTION_KEY, true);
}

function getEditKind(tr) {
  const [step] = tr.steps;
  const isTextEdit =
    tr.steps.length === 1 &&
    step instanceof ReplaceStep &&
    tr.before.resolve(step.from).parent.isTextblock &&
    tr.before.resolve(step.from).sameParent(tr.before.resolve(step.to)) &&
    step.slice.content.content.every(node => node.isText);
  if (!isTextEdit || tr.getMeta(ACTION_KEY) || tr.getMeta('uiEvent')) {
    return 'action';
  }
  return step.slice.size > 0 ? 'insert' : 'delete';
}

function isSpaceAt(doc, position) {
  return /\s/.test(doc.textBetween(position, position + 1));
}

function isWordBoundary(tr, {kind, compositionId}) {
  const {from} = tr.steps[0];
  // Scripts without spaces have only their compositions to mark words.
  const isSeparator =
    compositionId !== undefined ||
    isSpaceAt(kind === 'insert' ? tr.doc : tr.before, from);
  return isSeparator && !isSpaceAt(tr.before, from - 1);
}

/** Starts a new undo step at `tr` if needed. Returns the next `previousEdit`. */
export function groupUndoStep(tr, previousEdit) {
  const edit = {
    kind: getEditKind(tr),
    compositionId: tr.getMeta('composition'),
  };
  const isSameComposition =
    edit.compositionId !== undefined &&
    edit.compositionId === previousEdit?.compositionId;
  const isSameWord =
    edit.kind !== 'action' &&
    edit.kind === previousEdit?.kind &&
    !isWordBoundary(tr, edit);
  if (!isSameComposition && !isSameWord) {
    closeHistory(tr);
  }
  return edit;
}
