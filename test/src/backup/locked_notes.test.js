// Whoever holds the phone has no passcode, but has an old unencrypted archive
// and so knows the ids of the locked folder, its note and its files.
import fc from 'fast-check';
import {withLibrary} from '../../../src/backup/libraries';
import {APP_SCOPE} from '../../../src/db/gate';
import {updateNote} from '../../../src/db/note_updates';
import {purgeExpiredTrash} from '../../../src/db/trash';
import {
  editRecords,
  exportZips,
  mergeFromZips,
  recoverFromZips,
  replaceFromZips,
  startStoreWithPhoto,
} from '../../support/backup';
import {addFolder} from '../../support/seeding';
import {stopStore} from '../../support/test_store';

const SECRET = 'quokkaberry';

/** Adds the archive's note to another folder, as itself and under new ids. */
function buildEditedArchives(zip, openFolderId) {
  const edits = [
    () => {},
    note => Object.assign(note, {folderId: openFolderId, updatedAt: 4e12}),
    note => Object.assign(note, {deleted: true, deletedAt: 1, updatedAt: 4e12}),
    note =>
      Object.assign(note, {
        id: 'alias',
        folderId: openFolderId,
        attachments: [{...note.attachments[0], id: 'alias'}],
        bodyHtml: '<img data-attachment-id="alias">',
      }),
  ];
  return Promise.all(
    edits.map(edit => editRecords(zip, 'notes/1.json', ([note]) => edit(note))),
  );
}

async function startStoreWithSecret(isAppLock) {
  const {store, folderId, noteId, photo} = await startStoreWithPhoto();
  const openFolderId = await addFolder(store, {name: 'Open'});
  const archives = await buildEditedArchives(
    (await exportZips(store))[0],
    openFolderId,
  );
  const photoPath = store.library.getFilePath(photo.fileUri);
  await updateNote(store.db, noteId, {title: SECRET});
  await store.services.files.writeBytes(photoPath, Buffer.from(SECRET));
  await store.locks.setPasscode(isAppLock ? APP_SCOPE : folderId, '1234');
  await store.locks.endSession();
  return {store, archives, photoPath};
}

const ACTIONS = {
  mergeArchive: (store, zips) => mergeFromZips(store, zips),
  replaceLibrary: (store, zips) => replaceFromZips(store, zips),
  emptyTrash: store => store.trash.emptyTrash(),
  restoreTrash: store =>
    Promise.all(store.folders.trashed.map(store.trash.restoreFolder)),

  async forgetFolderPasscode(store, zips) {
    for (const folder of store.folders.locked) {
      await recoverFromZips(store, zips, folder.id);
    }
  },

  async expireTrash(store) {
    await store.db.query('UPDATE folders SET deletedAt = 1 WHERE deletedAt');
    await store.db.query('UPDATE notes SET deletedAt = 1 WHERE deletedAt');
    await purgeExpiredTrash(store.db);
  },

  // The screens allow fewer switches than this, because they ask for passcodes.
  async switchLibrary(store) {
    await store.backup.earlier_libraries.reload();
    await store.switchLibrary(
      store.backup.earlier_libraries.rows.at(-1)?.id ?? 'initial',
    );
  },
};

/** Returns the notes that the gate shows, and what an export would hold. */
async function readAccessibleContent(store) {
  const notes = await store.db.query('SELECT * FROM unlocked_notes');
  const zips = store.locks.is_app_locked ? [] : await exportZips(store);
  return JSON.stringify(notes) + zips.join();
}

test('no sequence of actions shows or destroys a locked note', async () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(3)),
    {
      minLength: 12,
      maxLength: 12,
    },
  );
  const property = fc.asyncProperty(
    fc.boolean(),
    steps,
    async (isAppLock, actions) => {
      const {store, archives, photoPath} =
        await startStoreWithSecret(isAppLock);
      const {services} = store;

      for (const [actionName, archiveIndex] of actions) {
        // The app's Lock screen offers only Replace.
        const runAction = store.locks.is_app_locked
          ? ACTIONS.replaceLibrary
          : ACTIONS[actionName];
        await runAction(store, [archives[archiveIndex]]);
        await store.folders.reload();
        expect(await readAccessibleContent(store)).not.toContain(SECRET);
      }

      await stopStore(store);
      const rows = await withLibrary(services, 'initial', ({db}) =>
        db.query('SELECT deleted FROM notes WHERE title = ?', [SECRET]),
      );
      expect(rows).toEqual([{deleted: 0}]);
      expect(String(await services.files.readBytes(photoPath))).toBe(SECRET);
    },
  );
  await fc.assert(property, {seed: 8, numRuns: 20, endOnFailure: true});
}, 120000);
