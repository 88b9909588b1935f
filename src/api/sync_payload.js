import {Buffer} from 'buffer';
import {buildImageDataUrl, listBodyAttachments} from '../rules/attachments';
import {BYTES_PER_MEGABYTE} from '../rules/limits';
import {getDisplayTitle} from '../rules/note_preview';
import {renderNoteHtml} from '../rules/note_rendering';
import {UserError} from '../rules/user_error';

// Evernote's free plan takes no larger note.
const MAX_NOTE_MEGABYTES = 25;

/** Returns a note record as an entry of POST /sync/{target}/run. */
export async function buildSyncPayload(note, pictureFiles) {
  const fileUris = listBodyAttachments(note).map(({fileUri}) => fileUri);
  const byteCount =
    Buffer.byteLength(note.bodyHtml) +
    (await pictureFiles.getEncodedSize(fileUris));
  if (byteCount > MAX_NOTE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new UserError(
      `Cloud Sync takes notes of up to ${MAX_NOTE_MEGABYTES} MB, pictures included.`,
    );
  }
  const textsByUri = await pictureFiles.readEncoded(fileUris);
  const html = renderNoteHtml(note, ({fileUri}) =>
    buildImageDataUrl(fileUri, textsByUri[fileUri]),
  );
  return {id: note.id, title: getDisplayTitle(note), tags: note.tags, html};
}
