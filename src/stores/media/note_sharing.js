import {Buffer} from 'buffer';
import {NO_CONNECTION_MESSAGE} from '../../api/request';
import {getNote} from '../../db/note_records';
import {buildImageDataUrl} from '../../rules/attachments';
import {getDisplayTitle} from '../../rules/note_preview';
import {
  getPictureFileName,
  listPictures,
  renderNoteFragment,
  renderNoteHtml,
  renderNoteText,
} from '../../rules/note_rendering';
import {UserError} from '../../rules/user_error';

async function getPictureFile(library, picture) {
  const {id, fileUri} = picture.attachment;
  const path = library.getFilePath(fileUri);
  if (!(await library.services.files.exists(path))) {
    throw new UserError(
      `${picture.label} is missing. Delete it from the note and try again.`,
    );
  }
  return {attachmentId: id, path, name: getPictureFileName(picture)};
}

async function loadSharedNote(library, noteId) {
  const note = await getNote(library.db, noteId);
  if (!note) {
    throw new UserError('This note is empty, locked or deleted.');
  }
  // A line break in a subject would start another mail header.
  const title = getDisplayTitle(note).replace(/\s+/g, ' ');
  const files = await Promise.all(
    listPictures(note).map(picture => getPictureFile(library, picture)),
  );
  return {note, title, files, text: renderNoteText(note) || title};
}

export async function sendNoteByMail({library, locks, services}, noteId) {
  if (!(await services.network.isOnline())) {
    throw new UserError(NO_CONNECTION_MESSAGE);
  }
  const {note, title, text, files} = await loadSharedNote(library, noteId);
  const mail = {subject: title, html: renderNoteFragment(note), text, files};
  await locks.runSystemPrompt(() => services.sharing.composeMail(mail));
}

export async function sendNoteBySms({library, locks, services}, noteId) {
  const {text, files} = await loadSharedNote(library, noteId);
  await locks.runSystemPrompt(() => services.sharing.composeSms({text, files}));
}

export async function printNote({library, locks, services}, noteId) {
  const {note, title, files} = await loadSharedNote(library, noteId);
  // The system's print renderer cannot read the app's private files.
  const dataUrls = new Map();
  for (const {attachmentId, path} of files) {
    const bytes = Buffer.from(await services.files.readBytes(path));
    dataUrls.set(
      attachmentId,
      buildImageDataUrl(path, bytes.toString('base64')),
    );
  }
  const html = renderNoteHtml(note, ({id}) => dataUrls.get(id));
  await locks.runSystemPrompt(() => services.sharing.print({title, html}));
}
