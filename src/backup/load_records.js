import * as v from 'valibot';
import {buildFolderRecordInsert} from '../db/archive_records';
import {runBulkLoad} from '../db/bulk_load';
import {buildNoteInserts} from '../db/note_inserts';
import {cleanHtml} from '../rules/html/clean_html';
import {UserError} from '../rules/user_error';
import {
  decodeJson,
  getChunkPath,
  LIBRARY_PATH,
  NOTES_DIRECTORY,
} from './archive_format';
import {ARCHIVE_MESSAGES} from './archive_messages';
import {LIBRARY_SCHEMA, NOTE_CHUNK_SCHEMA} from './record_schemas';

async function readRecords(files, path, schema) {
  const json =
    (await files.exists(path)) && decodeJson(await files.readBytes(path));
  const {success, output, issues} = v.safeParse(schema, json, {
    abortEarly: true,
  });
  if (!success) {
    throw new UserError(ARCHIVE_MESSAGES.invalidRecords, {cause: issues});
  }
  return output;
}

/** A duplicate id or an unknown folder violates a constraint. */
async function insertRecords(db, statements) {
  try {
    await db.batch(statements);
  } catch (cause) {
    throw /constraint/i.test(cause.message)
      ? new UserError(ARCHIVE_MESSAGES.invalidRecords, {cause})
      : cause;
  }
}

function sanitizeNote(note) {
  const attachmentIds = note.attachments.map(attachment => attachment.id);
  const sanitizeBody = record => ({
    ...record,
    bodyHtml: cleanHtml(record.bodyHtml, {attachmentIds}),
  });
  return {...sanitizeBody(note), versions: note.versions.map(sanitizeBody)};
}

async function loadNotes(files, {db, directory, chunkCount, onProgress}) {
  async function buildChunkInserts(index) {
    const chunkPath = `${directory}/${getChunkPath(index)}`;
    const notes = await readRecords(files, chunkPath, NOTE_CHUNK_SCHEMA);
    return buildNoteInserts(db, notes.map(sanitizeNote));
  }

  // SQLite has its own thread, so it stores one chunk while the next is parsed.
  let statements = [];
  for (let index = 0; index < chunkCount; index += 1) {
    [statements] = await Promise.all([
      buildChunkInserts(index),
      insertRecords(db, statements),
    ]);
    onProgress(index / chunkCount);
  }
  await insertRecords(db, statements);
}

/**
 * Moves the records that were unpacked into `directory` into the empty `db`,
 * and returns the contents of library.json.
 */
export async function loadRecords(files, {db, directory, onProgress}) {
  const libraryPath = `${directory}/${LIBRARY_PATH}`;
  const library = await readRecords(files, libraryPath, LIBRARY_SCHEMA);
  if ((await files.list(`${directory}/files`)).length !== library.fileCount) {
    throw new UserError(ARCHIVE_MESSAGES.invalidRecords);
  }
  await insertRecords(db, library.folders.map(buildFolderRecordInsert));

  await runBulkLoad(db, () =>
    loadNotes(files, {
      db,
      directory,
      chunkCount: library.chunkCount,
      onProgress,
    }),
  );
  await files.remove(libraryPath);
  await files.remove(`${directory}/${NOTES_DIRECTORY}`);
  return library;
}
