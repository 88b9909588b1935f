import {Node} from '@tiptap/core';
import {Selection, TextSelection} from '@tiptap/pm/state';

export function isInTitle($position) {
  return $position.parent.type.name === 'title';
}

export function getBodyStart(doc) {
  return doc.firstChild.nodeSize;
}

/** Moves the title's text from `position` on into a new first paragraph. */
export function splitTitle(tr, position) {
  const {paragraph} = tr.doc.type.schema.nodes;
  const isBodyEmpty =
    tr.doc.childCount === 2 && tr.doc.lastChild.eq(paragraph.create());
  tr.split(position, 1, [{type: paragraph}]);
  if (isBodyEmpty) {
    tr.join(tr.doc.content.size - tr.doc.lastChild.nodeSize);
  }
}

/** Enter goes to an empty first line if there is one, and else inserts one. */
function leaveTitle({tr}) {
  if (!isInTitle(tr.selection.$from)) {
    return false;
  }
  tr.deleteSelection();
  const findFirstLine = () =>
    Selection.near(tr.doc.resolve(getBodyStart(tr.doc)));
  const {$from} = tr.selection;
  if ($from.nodeAfter || findFirstLine().$from.parent.content.size > 0) {
    splitTitle(tr, $from.pos);
  }
  tr.setSelection(findFirstLine()).scrollIntoView();
  return true;
}

/** Backspace at the start of the body returns to the title without joining. */
function returnToTitle({tr}) {
  const {$cursor} = tr.selection;
  const bodyStart = getBodyStart(tr.doc);
  if (
    $cursor?.pos !== bodyStart + 1 ||
    $cursor.parent.type.name !== 'paragraph'
  ) {
    return false;
  }
  if ($cursor.parent.content.size === 0 && tr.doc.childCount > 2) {
    tr.delete(bodyStart, $cursor.after());
  }
  tr.setSelection(TextSelection.create(tr.doc, bodyStart - 1)).scrollIntoView();
  return true;
}

/** The title is the document's first node, so it shares the undo history. */
export const Title = Node.create({
  name: 'title',
  priority: 200,
  content: 'text*',
  marks: '',
  isolating: true,
  // Input rules skip code nodes, so "- " and "*a*" stay text in a title.
  code: true,
  whitespace: 'normal',
  parseHTML: () => [{tag: 'header'}],
  renderHTML: () => ['header', {role: 'textbox', 'aria-label': 'Title'}, 0],
  addKeyboardShortcuts: () => ({
    Enter: ({editor}) => editor.commands.command(leaveTitle),
    Tab: ({editor}) => editor.commands.command(leaveTitle),
    Backspace: ({editor}) => editor.commands.command(returnToTitle),
  }),
});
