import {Fragment, Slice} from '@tiptap/pm/model';
import {Selection} from '@tiptap/pm/state';
import {handlePaste as pasteIntoCells, isInTable} from '@tiptap/pm/tables';
import {assertBodySize} from '../../rules/body_size';
import {cleanHtml} from '../../rules/html/clean_html';
import {convertTextToHtml} from '../../rules/html/text_to_html';
import {getUserMessage} from '../../rules/user_error';
import {showNotice} from './app_messages';
import {findCurrentItem} from './checklist';
import {insertTopLevel} from './insertions';
import {findPictures} from './schema/picture';
import {getBodyStart} from './schema/title';
import {parseBlocks, serializeText} from './serialization';
import {markAsAction} from './transactions/undo_groups';

const NOTHING_TO_PASTE_MESSAGE =
  'There is no text to paste. To add a picture, use Attach.';

const isLine = block => block.isTextblock && !block.textContent.includes('\n');

function convertToNoteHtml(editor, {html, text}) {
  const {doc, selection} = editor.state;
  const attachmentIds = findPictures(doc)
    .map(({id}) => id)
    .filter(id => editor.storage.clipboard.cutPictureIds.includes(id));
  const isInCode = selection.$from.parent.type.name === 'codeBlock';
  const cleanedHtml =
    html && !(isInCode && text) && cleanHtml(html, {attachmentIds});
  if (cleanedHtml) {
    return cleanedHtml;
  }
  // Checking before the conversion refuses a huge text at once.
  assertBodySize(text);
  const noteHtml = convertTextToHtml(text);
  assertBodySize(noteHtml);
  return noteHtml;
}

/** The title takes the first line, and the body starts with the others. */
function pasteIntoTitle(tr, blocks) {
  const titleBlocks = isLine(blocks[0]) ? [blocks[0]] : [];
  const bodyBlocks = Fragment.from(blocks.slice(titleBlocks.length));
  tr.deleteSelection();
  tr.insertText(serializeText(titleBlocks));
  if (bodyBlocks.size > 0) {
    const from = getBodyStart(tr.doc);
    const firstBlock = tr.doc.nodeAt(from);
    const isBlank = firstBlock.isTextblock && firstBlock.content.size === 0;
    tr.replaceWith(
      from,
      isBlank ? from + firstBlock.nodeSize : from,
      bodyBlocks,
    );
    tr.setSelection(Selection.near(tr.doc.resolve(from + bodyBlocks.size), -1));
  }
}

/** Each pasted line or item becomes an item of `itemType`. */
function convertToItems(blocks, itemType) {
  const {paragraph} = itemType.schema.nodes;
  return blocks
    .filter(block => block.content.size > 0)
    .flatMap(block =>
      block.isTextblock
        ? itemType.create(null, paragraph.create(null, block.content))
        : block.children.map(item => itemType.create(item.attrs, item.content)),
    );
}

/** A line at either end joins the text beside it; other blocks stay whole. */
function pasteIntoBody(tr, blocks) {
  const item = findCurrentItem(tr.selection);
  const isNestable = blocks.every(
    block => isLine(block) || block.type.isInGroup('list'),
  );
  if (item && isNestable) {
    const items = convertToItems(blocks, item.node.type);
    if (
      item.node.childCount === 1 &&
      item.node.textContent === '' &&
      tr.selection.empty &&
      items.length > 0
    ) {
      tr.setNodeMarkup(item.position, null, items[0].attrs);
    }
    tr.replaceSelection(Slice.maxOpen(Fragment.from(items)));
  } else if ((item || isInTable(tr)) && !isNestable) {
    insertTopLevel(tr.deleteSelection(), blocks);
  } else {
    const [openStart, openEnd] = [blocks[0], blocks.at(-1)]
      .map(isLine)
      .map(Number);
    tr.replaceSelection(new Slice(Fragment.from(blocks), openStart, openEnd));
  }
}

function pasteBlocks({state, view}, blocks, isPlainText) {
  const tr = markAsAction(state.tr);
  const {$from} = tr.selection;
  if (pasteIntoCells(view, null, new Slice(Fragment.from(blocks), 0, 0))) {
    return;
  }
  if ($from.pos < getBodyStart(tr.doc)) {
    pasteIntoTitle(tr, blocks);
  } else if (
    $from.parent.type.spec.code ||
    (isPlainText && blocks.length === 1)
  ) {
    tr.insertText(serializeText(blocks));
  } else {
    pasteIntoBody(tr, blocks);
  }
  view.dispatch(tr.scrollIntoView());
}

/** Replaces the selection with `{html, text}`, preferring the HTML. */
export function pasteContent(editor, content) {
  let noteHtml;
  try {
    noteHtml = convertToNoteHtml(editor, content);
  } catch (error) {
    showNotice(editor, getUserMessage(error));
    return;
  }
  if (noteHtml) {
    pasteBlocks(editor, parseBlocks(editor.schema, noteHtml), !content.html);
  } else {
    showNotice(editor, NOTHING_TO_PASTE_MESSAGE);
  }
}
