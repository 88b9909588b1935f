import {Fragment, Slice} from '@tiptap/pm/model';
import {handlePaste as pasteIntoCells} from '@tiptap/pm/tables';
import {assertBodySize} from '../../rules/body_size';
import {cleanHtml} from '../../rules/html/clean_html';
import {convertTextToHtml, splitItemLines} from '../../rules/html/text_to_html';
import {getUserMessage} from '../../rules/user_error';
import {showNotice} from './app_messages';
import {insertBlocks} from './block_insertion';
import {findCurrentItem} from './checklist';
import {findPictures} from './schema/picture';
import {parseBlocks} from './serialization';
import {markAsAction} from './transactions/undo_groups';

const NOTHING_TO_PASTE_MESSAGE =
  'There is no text to paste. To add a picture, use Attach.';

/** Several lines pasted into a list become items, which need no text bullets. */
function removeListMarkers(editor, text) {
  const lines = findCurrentItem(editor.state.selection) && splitItemLines(text);
  return lines?.length > 1 ? lines.join('\n') : text;
}

function convertToNoteHtml(editor, {html, text}) {
  const attachmentIds = findPictures(editor.state.doc)
    .map(({id}) => id)
    .filter(id => editor.storage.clipboard.cutPictureIds.includes(id));
  const prefersText = text && editor.isActive('codeBlock');
  const cleanedHtml = html && !prefersText && cleanHtml(html, {attachmentIds});
  if (cleanedHtml) {
    return cleanedHtml;
  }
  // Checking before the conversion rejects oversized text early.
  assertBodySize(text);
  const noteHtml = convertTextToHtml(removeListMarkers(editor, text));
  assertBodySize(noteHtml);
  return noteHtml;
}

function pasteBlocks({state, view}, blocks, isPlainText) {
  const onlyBlock = blocks.length === 1 ? blocks[0] : null;
  const isTable = onlyBlock?.type.name === 'table';
  if (
    isTable &&
    pasteIntoCells(view, null, new Slice(Fragment.from(blocks), 0, 0))
  ) {
    return;
  }
  const tr = markAsAction(state.tr);
  if (isPlainText && onlyBlock) {
    // Like typed text, it takes the formatting at the caret.
    tr.insertText(onlyBlock.textContent);
  } else {
    insertBlocks(tr, blocks);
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
