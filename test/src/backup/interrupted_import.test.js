import {cpSync} from 'node:fs';
import {
  dumpLibrary,
  exportZips,
  mergeFromZips,
  recoverFromZips,
  replaceFromZips,
  startStoreWithPhoto,
} from '../../support/backup';
import {createTemporaryDirectory} from '../../support/cleanup';
import {addFolder, addPhotoNote} from '../../support/seeding';
import {createTestServices} from '../../support/services';
import {startStore, stopStore} from '../../support/test_store';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const TIMESTAMP_PATTERN = /\d{13}/g;

function copyDirectory(directory) {
  const copy = createTemporaryDirectory();
  cpSync(directory, copy, {recursive: true});
  return copy;
}

/** Returns services that call `onStep({needsSpace})` before each disk write. */
function createObservedServices(directory, onStep) {
  const services = createTestServices(directory);
  const {files, settings, database} = services;
  const observe =
    (method, needsSpace = true) =>
    async (...args) => {
      onStep({needsSpace});
      return method(...args);
    };
  const observeConnection = ({query, batch, close}) => ({
    query: (sql, parameters) =>
      (/^(INSERT|COMMIT)/.test(sql) ? observe(query) : query)(sql, parameters),
    batch: observe(batch),
    close,
  });
  return {
    ...services,
    files: {
      ...files,
      writeBytes: observe(files.writeBytes),
      move: observe(files.move),
      remove: observe(files.remove, false),
    },
    settings: {...settings, setItem: observe(settings.setItem)},
    database: {
      open: async path => observeConnection(await database.open(path)),
    },
  };
}

/** The library's rows and files, without the ids and times of a single run. */
async function describeState(store) {
  await store.backup.earlier_libraries.reload();
  const {files, ...tables} = await dumpLibrary(store);
  const normalizeRow = row =>
    row
      .replace(/files\/([\w.-]+)/g, (match, name) => files[name] ?? 'missing')
      .replace(UUID_PATTERN, 'id')
      .replace(TIMESTAMP_PATTERN, 'time');
  return JSON.stringify({
    rows: Object.values(tables).flat().map(normalizeRow).sort(),
    files: Object.values(files).sort(),
    earlierSummaries: store.backup.earlier_libraries.rows.map(
      row => row.summary,
    ),
    libraryCount: (await store.services.files.list('libraries')).length,
  });
}

async function describeDirectory(directory) {
  const store = await startStore(createTestServices(directory));
  const state = await describeState(store);
  await stopStore(store);
  return state;
}

describe.each([
  ['Replace', (store, zips) => replaceFromZips(store, zips)],
  ['Merge', (store, zips) => mergeFromZips(store, zips)],
  [
    'Forgot passcode',
    (store, zips) => recoverFromZips(store, zips, store.folders.all[0].id),
  ],
])('%s', (_, runImport) => {
  async function prepareImport() {
    const oldDirectory = createTemporaryDirectory();
    await stopStore(
      (await startStoreWithPhoto(createTestServices(oldDirectory))).store,
    );
    const source = await startStore();
    await addPhotoNote(
      source,
      {folderId: await addFolder(source), title: 'New'},
      Buffer.from('new photo'),
    );
    const zips = await exportZips(source);

    /** Imports into a copy of the old library, and describes it after a restart. */
    async function importWithObserver(onStep) {
      const directory = copyDirectory(oldDirectory);
      let isImporting = false;
      const store = await startStore(
        createObservedServices(
          directory,
          step => isImporting && onStep({...step, directory}),
        ),
      );
      isImporting = true;
      await Promise.allSettled([runImport(store, zips)]);
      isImporting = false;
      await stopStore(store);
      return describeDirectory(directory);
    }

    return {
      oldState: await describeDirectory(oldDirectory),
      importWithObserver,
    };
  }

  test('a kill at any step leaves the old library or the new one', async () => {
    const {oldState, importWithObserver} = await prepareImport();
    // A copy of the open files is what a killed process leaves on disk.
    const copies = [];
    const newState = await importWithObserver(({directory}) =>
      copies.push(copyDirectory(directory)),
    );

    const states = new Set();
    for (const copy of copies) {
      states.add(await describeDirectory(copy));
    }

    expect([...states]).toEqual([oldState, newState]);
  }, 120000);

  test('a full disk from any step leaves the old library or the new one', async () => {
    const {oldState, importWithObserver} = await prepareImport();
    let stepCount = 0;
    const newState = await importWithObserver(() => stepCount++);

    const states = new Set();
    for (let failingStep = 0; failingStep <= stepCount; failingStep++) {
      let step = 0;
      const state = await importWithObserver(({needsSpace}) => {
        if (step++ >= failingStep && needsSpace) {
          throw new Error('ENOSPC: no space left on device');
        }
      });
      states.add(state);
    }

    expect([...states]).toEqual([oldState, newState]);
  }, 120000);
});
