// "Forgot passcode?" for a folder.
import memoize from 'lodash/memoize';
import {
  buildFolderAppend,
  buildFolderIdChange,
  buildFolderRetention,
} from '../db/library_merge';
import {buildNoteInserts} from '../db/note_inserts';
import {QUICK_MEMOS_FOLDER} from '../rules/folders';
import {mapAttachmentIds} from '../rules/note_copies';
import {quoteName} from '../rules/text_direction';
import {UserError} from '../rules/user_error';
import {createId} from '../utils/ids';
import {runImportTransaction} from './import_transaction';
import {forEachNoteChunk} from './note_chunks';

/** Matches by name too, because a folder recovered earlier has a new id. */
export function findFolderCopy(archivedFolders, {id, name}) {
  const folderCopy =
    archivedFolders.find(folder => folder.id === id) ??
    archivedFolders.find(
      folder => folder.name === name && folder.deletedAt === null,
    );
  if (!folderCopy) {
    throw new UserError(
      `This backup doesn’t hold ${quoteName(name)}. Try another one.`,
    );
  }
  return folderCopy;
}

function reassignIds(note, getNewId) {
  const reassignId = record => ({...record, id: getNewId(record.id)});
  const reassignBody = record => ({
    ...reassignId(record),
    bodyHtml: mapAttachmentIds(record.bodyHtml, getNewId),
  });
  return {
    ...reassignBody(note),
    nextNoteId: note.nextNoteId && getNewId(note.nextNoteId),
    attachments: note.attachments.map(reassignId),
    versions: note.versions.map(reassignBody),
  };
}

/** New memos go to the fixed id, so the locked Quick Memos must give it up. */
async function trashLockedFolder(db, folderId) {
  const trashedId = folderId === QUICK_MEMOS_FOLDER.id ? createId() : folderId;
  if (trashedId !== folderId) {
    await db.batch(await buildFolderIdChange(db, folderId, trashedId));
  }
  await db.batch([buildFolderRetention(trashedId)]);
}

/**
 * Adds `folderCopy` and its notes from the staged library `source` to `target`
 * with new ids, and moves the folder `lockedFolderId`, still locked, to the trash.
 */
export function recoverFolder(
  services,
  {source, target, lockedFolderId, folderCopy, passcode, onProgress = () => {}},
) {
  const getNewId = memoize(() => createId());
  const folderId =
    lockedFolderId === QUICK_MEMOS_FOLDER.id ? lockedFolderId : createId();
  const passcodes = new Map(passcode ? [[folderId, passcode]] : []);
  const folder = {
    ...folderCopy,
    id: folderId,
    deletedAt: null,
    neverExpires: false,
  };

  return runImportTransaction(
    services,
    {source, target, passcodes},
    async (db, moveFiles) => {
      await trashLockedFolder(db, lockedFolderId);
      await db.batch(buildFolderAppend(await moveFiles(folder)));
      await forEachNoteChunk(
        source.db,
        {folderId: folderCopy.id, onProgress},
        async notes => {
          const copies = [];
          for (const note of notes) {
            copies.push({
              ...reassignIds(await moveFiles(note), getNewId),
              folderId,
            });
          }
          await db.batch(buildNoteInserts(db, copies));
        },
      );
      return folderId;
    },
  );
}
