import countBy from 'lodash/countBy';
import {
  getLockedFolderIds,
  getLockedNoteIds,
  listFolderRecords,
  listNoteRecords,
} from '../db/archive_records';
import {buildFolderAppend, buildFolderOverwrite} from '../db/library_merge';
import {buildNoteInserts} from '../db/note_inserts';
import {buildNoteUpdate} from '../db/note_updates';
import {buildEmptyFolderRestore, restoreFolder} from '../db/trash';
import {planNoteMerge} from '../rules/note_merge';
import {runImportTransaction} from './import_transaction';
import {forEachNoteChunk} from './note_chunks';

const indexById = records =>
  new Map(records.map(record => [record.id, record]));

async function mergeFolder({db, moveFiles}, local, incoming) {
  if (!local) {
    await db.batch(buildFolderAppend(await moveFiles(incoming)));
    return;
  }
  if (incoming.updatedAt > local.updatedAt) {
    await db.batch([buildFolderOverwrite(await moveFiles(incoming))]);
  }
  if (incoming.deletedAt === null && local.deletedAt !== null) {
    await restoreFolder(db, local.id);
  }
}

/** Restores the folder of a restored note, without the folder's other notes. */
async function restoreParentFolder({db, localFolders}, {folderId}) {
  const folder = localFolders.get(folderId);
  if (folder.deletedAt !== null) {
    await db.batch(buildEmptyFolderRestore(folderId));
    localFolders.set(folderId, {...folder, deletedAt: null});
  }
}

/** Resolves to 'updated' or 'unchanged'. */
async function mergeNote(context, local, incoming) {
  const {db, moveFiles, incomingFolders} = context;
  const deleted =
    incoming.deleted ||
    incomingFolders.get(incoming.folderId).deletedAt !== null;
  if (!deleted) {
    await restoreParentFolder(context, local);
  }
  const {attachments, ...changes} = await moveFiles(
    planNoteMerge(local, {...incoming, deleted}),
  );
  const statements = await buildNoteUpdate(db, local.id, {
    ...changes,
    newAttachments: attachments,
  });
  await db.batch(statements);
  return statements.length > 0 ? 'updated' : 'unchanged';
}

/** A note whose folder is trashed only in the archive arrives in the trash. */
function applyFolderTrashState({localFolders, incomingFolders}, note) {
  const {deletedAt} = incomingFolders.get(note.folderId);
  const isLocalFolderLive = localFolders.get(note.folderId)?.deletedAt === null;
  return deletedAt !== null && isLocalFolderLive
    ? {...note, deleted: true, deletedAt}
    : note;
}

async function mergeNotes(context, notes) {
  const {db, moveFiles, lockedFolderIds} = context;
  const noteIds = notes.map(note => note.id);
  const localNotes = indexById(await listNoteRecords(db, noteIds));
  const lockedNoteIds = await getLockedNoteIds(db, noteIds);
  const newNotes = [];
  const outcomes = [];
  for (const note of notes) {
    if (localNotes.has(note.id)) {
      outcomes.push(await mergeNote(context, localNotes.get(note.id), note));
    } else if (
      lockedNoteIds.has(note.id) ||
      lockedFolderIds.has(note.folderId)
    ) {
      outcomes.push('skipped');
    } else {
      newNotes.push(await moveFiles(applyFolderTrashState(context, note)));
      outcomes.push('added');
    }
  }
  await db.batch(buildNoteInserts(db, newNotes));
  return outcomes;
}

/**
 * Merges the staged library `source` into `target`, each `{db, directory}`, in
 * one transaction. Resolves to the number of notes by outcome.
 */
export function mergeLibrary(
  services,
  {source, target, passcodes = new Map(), onProgress = () => {}},
) {
  return runImportTransaction(
    services,
    {source, target, passcodes},
    async (db, moveFiles) => {
      const context = {
        db,
        moveFiles,
        lockedFolderIds: await getLockedFolderIds(db),
        localFolders: indexById(await listFolderRecords(db)),
        incomingFolders: indexById(await listFolderRecords(source.db)),
      };
      for (const [folderId, folder] of context.incomingFolders) {
        if (!context.lockedFolderIds.has(folderId)) {
          await mergeFolder(
            context,
            context.localFolders.get(folderId),
            folder,
          );
        }
      }
      const outcomes = [];
      await forEachNoteChunk(source.db, {onProgress}, async notes =>
        outcomes.push(...(await mergeNotes(context, notes))),
      );
      return {
        added: 0,
        updated: 0,
        unchanged: 0,
        skipped: 0,
        ...countBy(outcomes),
      };
    },
  );
}
