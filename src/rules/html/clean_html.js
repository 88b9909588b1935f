import {assertBodySize, BODY_TOO_LARGE_MESSAGE} from '../body_size';
import {MAX_BODY_BYTES} from '../limits';
import {UserError} from '../user_error';
import {convertTree} from './foreign/blocks';
import {parseTree} from './foreign/tree';
import {isNoteHtml} from './note_grammar';

// Word's markup is about ten times the size of the note HTML that it yields.
const MAX_SOURCE_LENGTH = 16 * MAX_BODY_BYTES;

function convertForeignHtml(html, attachmentIds) {
  const noteHtml = convertTree(parseTree(html), attachmentIds);
  if (!isNoteHtml(noteHtml, attachmentIds)) {
    throw new Error('convertTree returned HTML outside the note grammar');
  }
  return noteHtml;
}

/**
 * Reduces any HTML to note HTML, which is returned unchanged. Only pictures in
 * `attachmentIds` are kept, once each. Throws a UserError past a body limit.
 */
export function cleanHtml(html, {attachmentIds = []} = {}) {
  if (html.length > MAX_SOURCE_LENGTH) {
    throw new UserError(BODY_TOO_LARGE_MESSAGE);
  }
  const noteHtml = isNoteHtml(html, attachmentIds)
    ? html
    : convertForeignHtml(html, attachmentIds);
  assertBodySize(noteHtml);
  return noteHtml;
}
