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
  if (
    !isTextEdit ||
    tr.getMeta(ACTION_KEY) ||
    tr.getMeta('uiEvent') === 'cut'
  ) {
    return 'action';
  }
  return step.slice.size > 0 ? 'insert' : 'delete';
}

function isSpaceAt(doc, position) {
  return /\s/.test(doc.textBetween(position, position + 1));
}

/** A step is a run of spaces and the word after it. */
function isWordBoundary(tr, kind) {
  const {from} = tr.steps[0];
  return (
    isSpaceAt(kind === 'insert' ? tr.doc : tr.before, from) &&
    !isSpaceAt(tr.before, from - 1)
  );
}

function isSameStep(tr, edit, previousEdit) {
  // Scripts without spaces have only their compositions to mark words.
  if (edit.compositionId && previousEdit?.compositionId) {
    return edit.compositionId === previousEdit.compositionId;
  }
  return (
    edit.kind !== 'action' &&
    edit.kind === previousEdit?.kind &&
    !isWordBoundary(tr, edit.kind)
  );
}

/** Starts a new undo step at `tr` if needed. Returns the next `previousEdit`. */
export function groupUndoStep(tr, previousEdit) {
  const edit = {
    kind: getEditKind(tr),
    compositionId: tr.getMeta('composition'),
  };
  if (!isSameStep(tr, edit, previousEdit)) {
    closeHistory(tr);
  }
  return edit;
}
