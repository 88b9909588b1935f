// Tiptap commands for list items. A `position` is the one just before an item.
import {findChildren} from '@tiptap/core';
import {TextSelection} from '@tiptap/pm/state';

const LIST_NOTE_TYPES = ['todo', 'checklist', 'shopping'];

const isTaskItem = node => node.type.name === 'taskItem';
const isChecked = node => node.attrs.checked === true;

export function isListNote(editor) {
  return LIST_NOTE_TYPES.includes(editor.storage.doc.noteType);
}

/** Returns `{node, position}` for the item whose paragraph has the caret. */
export function findCurrentItem({$from}) {
  const node = $from.depth > 1 ? $from.node(-1) : null;
  return ['listItem', 'taskItem'].includes(node?.type.name)
    ? {node, position: $from.before(-1)}
    : null;
}

/** Moves an item to `targetIndex` among its siblings; the caret moves with it. */
export function moveItem(position, targetIndex) {
  return ({tr}) => {
    const $item = tr.doc.resolve(position);
    const item = $item.nodeAfter;
    if (
      targetIndex === $item.index() ||
      !$item.parent.maybeChild(targetIndex)
    ) {
      return true;
    }
    const caretOffset = (tr.selection.$cursor?.pos ?? 0) - position;
    tr.delete(position, position + item.nodeSize);
    const target = tr.doc.resolve($item.start()).posAtIndex(targetIndex);
    tr.insert(target, item);
    if (caretOffset > 0 && caretOffset < item.nodeSize) {
      tr.setSelection(TextSelection.create(tr.doc, target + caretOffset));
    }
    return true;
  };
}

export function shiftCurrentItem(indexOffset) {
  return props => {
    const {selection} = props.tr;
    const item = findCurrentItem(selection);
    return (
      item !== null &&
      moveItem(item.position, selection.$from.index(-2) + indexOffset)(props)
    );
  };
}

/** On a shopping list, the item moves to just below the last unchecked one. */
export function toggleItem(position) {
  return props => {
    const {editor, tr} = props;
    const $item = tr.doc.resolve(position);
    tr.setNodeAttribute(position, 'checked', !isChecked($item.nodeAfter));
    if (editor.storage.doc.noteType !== 'shopping') {
      return true;
    }
    const lastUncheckedIndex = $item.parent.children
      .filter((_, index) => index !== $item.index())
      .findLastIndex(sibling => !isChecked(sibling));
    return moveItem(position, lastUncheckedIndex + 1)(props);
  };
}

export function toggleCurrentItem(props) {
  const item = findCurrentItem(props.tr.selection);
  return (
    item !== null && isTaskItem(item.node) && toggleItem(item.position)(props)
  );
}

/** `itemIndex` counts every checkable item in document order. */
export function toggleItemByIndex(itemIndex) {
  return props => {
    const item = findChildren(props.tr.doc, isTaskItem)[itemIndex];
    return item !== undefined && toggleItem(item.pos)(props);
  };
}

export function uncheckAll({tr}) {
  for (const {pos} of findChildren(tr.doc, isChecked)) {
    tr.setNodeAttribute(pos, 'checked', false);
  }
  return true;
}

/** Deletes the checked items, except those that have an unchecked sub-item. */
export function clearChecked({editor, tr}) {
  const isUnchecked = node => isTaskItem(node) && !isChecked(node);
  const ranges = [];
  tr.doc.descendants((node, position) => {
    const isComplete =
      isChecked(node) && findChildren(node, isUnchecked).length === 0;
    if (isComplete) {
      ranges.unshift([position, position + node.nodeSize]);
    }
    return !isComplete;
  });
  for (const [from, to] of ranges) {
    const $item = tr.doc.resolve(from);
    const isLastItem = $item.depth === 1 && $item.parent.childCount === 1;
    if (isLastItem && isListNote(editor)) {
      tr.replaceWith(from, to, $item.nodeAfter.type.createAndFill());
    } else {
      tr.deleteRange(from, to);
    }
  }
  return true;
}
