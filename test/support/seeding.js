import {randomUUID} from 'node:crypto';
import {buildAttachment, buildImageHtml, FOLDER_FIELDS} from './records';

export function addFolder(store, fields) {
  return store.folders.createFolder({...FOLDER_FIELDS, ...fields});
}

/** Returns `{folderId, noteIds}`. */
export async function addFolderWithNotes(store, notes, folderFields) {
  const folderId = await addFolder(store, folderFields);
  const noteIds = [];
  for (const fields of notes) {
    noteIds.push(await store.notes.createNote({folderId, ...fields}));
  }
  return {folderId, noteIds};
}

/** Writes a new file of the library, and returns its URI. */
export async function addFile({library, services}, bytes, extension = 'jpg') {
  const fileUri = await library.allocateFileUri(extension);
  await services.files.writeBytes(library.getFilePath(fileUri), bytes);
  return fileUri;
}

export function readLibraryFile({library, services}, fileUri) {
  return services.files.readBytes(library.getFilePath(fileUri));
}

/** Writes a photo's two files, and returns its attachment. */
export async function createPhoto(store, bytes = Buffer.from('photo')) {
  return buildAttachment(randomUUID(), {
    fileUri: await addFile(store, bytes),
    thumbnailUri: await addFile(store, bytes.subarray(0, 3)),
  });
}

/** Like createPhoto, but each file has `byteCount` bytes and a PNG signature. */
export async function writePicture(store, byteCount = 100) {
  const bytes = Buffer.alloc(byteCount, randomUUID());
  bytes.write('89504e470d0a1a0a00', 'hex');
  const attachment = buildAttachment(randomUUID(), {
    fileUri: await addFile(store, bytes, 'png'),
    thumbnailUri: await addFile(store, bytes, 'png'),
  });
  return {attachment, bytes, html: buildImageHtml(attachment.id)};
}

export async function addPhotoNote(store, fields, bytes) {
  const photo = await createPhoto(store, bytes);
  const noteId = await store.notes.createNote({
    bodyHtml: buildImageHtml(photo.id),
    attachments: [photo],
    ...fields,
  });
  return {noteId, photo};
}
