// Fits top-level blocks into the document at the caret.
import {Fragment, Slice} from '@tiptap/pm/model';
import {Selection} from '@tiptap/pm/state';
import {isInTable} from '@tiptap/pm/tables';
import {findCurrentItem} from './checklist';
import {getBodyStart, isInTitle} from './schema/title';
import {serializeText} from './serialization';

const isLine = block => block.isTextblock && !block.textContent.includes('\n');
const isEmptyParagraph = node =>
  node.type.name === 'paragraph' && node.childCount === 0;

/** Returns the top-level position at the caret, splitting a line if needed. */
function splitAtCaret(tr) {
  const {$to} = tr.selection;
  if ($to.depth === 0) {
    return $to.pos;
  }
  const isInLine = $to.depth === 1 && $to.parent.isTextblock && !isInTitle($to);
  if (isInLine && !$to.nodeBefore) {
    return $to.before();
  }
  if (isInLine && $to.nodeAfter) {
    tr.split($to.pos);
    return $to.pos + 1;
  }
  return $to.after(1);
}

/** Inserts `nodes` and returns their position. The caret moves to the next line. */
export function insertTopLevel(tr, nodes) {
  const position = splitAtCaret(tr);
  const fragment = Fragment.from(nodes);
  if (!tr.doc.nodeAt(position)?.isTextblock) {
    tr.insert(position, tr.doc.type.schema.node('paragraph'));
  }
  tr.insert(position, fragment);
  tr.setSelection(Selection.near(tr.doc.resolve(position + fragment.size)));
  return position;
}

/** Inserts `blocks` at a top-level `position`, replacing an empty paragraph. */
function insertWholeBlocks(tr, position, blocks) {
  const fragment = Fragment.from(blocks);
  const nextBlock = tr.doc.nodeAt(position);
  const replacedSize = isEmptyParagraph(nextBlock) ? nextBlock.nodeSize : 0;
  tr.replaceWith(position, position + replacedSize, fragment);
  tr.setSelection(Selection.near(tr.doc.resolve(position + fragment.size), -1));
}

/** The title takes the first line, and the body starts with the others. */
function insertIntoTitle(tr, blocks) {
  const titleBlockCount = isLine(blocks[0]) ? 1 : 0;
  tr.insertText(serializeText(blocks.slice(0, titleBlockCount)));
  if (blocks.length > titleBlockCount) {
    insertWholeBlocks(tr, getBodyStart(tr.doc), blocks.slice(titleBlockCount));
  }
}

/** Each line or item becomes an item of the list at the caret. */
function insertIntoList(tr, blocks, {node, position}) {
  const items = blocks
    .filter(block => !isEmptyParagraph(block))
    .flatMap(block =>
      block.isTextblock
        ? node.type.create(null, block)
        : block.children.map(item =>
            node.type.create(item.attrs, item.content),
          ),
    );
  if (node.textContent === '') {
    tr.setNodeMarkup(position, null, items[0]?.attrs);
  }
  tr.replaceSelection(Slice.maxOpen(Fragment.from(items)));
}

/** A line at either end joins the text beside it; other blocks stay whole. */
function insertIntoLine(tr, blocks) {
  const openStart = isLine(blocks[0]) ? 1 : 0;
  const openEnd = isLine(blocks.at(-1)) ? 1 : 0;
  tr.replaceSelection(new Slice(Fragment.from(blocks), openStart, openEnd));
}

/** An item or a cell holds only paragraphs and lists; anything else follows it. */
function insertNested(tr, blocks) {
  if (!blocks.every(block => isLine(block) || block.type.isInGroup('list'))) {
    insertTopLevel(tr, blocks);
    return;
  }
  const item = findCurrentItem(tr.selection);
  const nestedBlocks = blocks.map(block =>
    block.isTextblock
      ? block.type.schema.node('paragraph', null, block.content)
      : block,
  );
  if (item) {
    insertIntoList(tr, nestedBlocks, item);
  } else {
    insertIntoLine(tr, nestedBlocks);
  }
}

/** Replaces the selection with `blocks`. */
export function insertBlocks(tr, blocks) {
  const {$cursor} = tr.deleteSelection().selection;
  if (!$cursor) {
    insertTopLevel(tr, blocks);
  } else if (isInTitle($cursor)) {
    insertIntoTitle(tr, blocks);
  } else if ($cursor.parent.type.name === 'codeBlock') {
    tr.insertText(serializeText(blocks));
  } else if ($cursor.depth === 1 && isEmptyParagraph($cursor.parent)) {
    insertWholeBlocks(tr, $cursor.before(), blocks);
  } else if (blocks.length === 1 && isLine(blocks[0])) {
    tr.insert($cursor.pos, blocks[0].content);
  } else if (findCurrentItem(tr.selection) || isInTable(tr)) {
    insertNested(tr, blocks);
  } else {
    insertIntoLine(tr, blocks);
  }
}
