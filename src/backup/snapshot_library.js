import partition from 'lodash/partition';
import pick from 'lodash/pick';
import {getLockedFolderIds, listFolderRecords} from '../db/archive_records';
import {APP_SCOPE} from '../db/gate';
import {hasPasscode} from '../db/passcodes';
import {parseBody} from '../rules/html/parse_body';
import {buildPreview, getDisplayTitle} from '../rules/note_preview';
import {listFileUris} from '../rules/record_files';
import {encodeJson, getChunkPath, LIBRARY_PATH} from './archive_format';
import {forEachNoteChunk} from './note_chunks';
import {ARCHIVED_SETTING_NAMES} from './record_schemas';

function getRecordName(record) {
  return (
    record.name ??
    getDisplayTitle({
      ...record,
      preview: buildPreview(parseBody(record.bodyHtml).blocks),
    })
  );
}

/**
 * Writes a library's unlocked records as JSON files in `outputDirectory`, from
 * one transaction. Each of the result's `entries` is `{path, sourcePath, size}`.
 */
export function snapshotLibrary(
  files,
  {db, directory, settings, outputDirectory, onProgress},
) {
  const recordEntries = [];
  const fileEntries = new Map();
  const incompleteRecords = new Map();

  async function addRecordEntry(path, value) {
    const sourcePath = `${outputDirectory}/${path}`;
    const bytes = encodeJson(value);
    await files.writeBytes(sourcePath, bytes);
    recordEntries.push({path, sourcePath, size: bytes.length});
  }

  async function addFileEntry(path, record) {
    const sourcePath = `${directory}/${path}`;
    if (await files.exists(sourcePath)) {
      const size = await files.getSize(sourcePath);
      fileEntries.set(path, {path, sourcePath, size});
    } else {
      incompleteRecords.set(record.id, getRecordName(record));
    }
  }

  async function addFileEntries(records) {
    for (const record of records) {
      for (const path of listFileUris(record)) {
        await addFileEntry(path, record);
      }
    }
  }

  return db.transaction(async transaction => {
    const lockedIds = await getLockedFolderIds(transaction);
    const [skippedFolders, folders] = partition(
      await listFolderRecords(transaction),
      folder => lockedIds.has(folder.id),
    );
    const hasAppPasscode = await hasPasscode(transaction, APP_SCOPE);
    await addFileEntries(folders);
    const chunkCount = await forEachNoteChunk(
      transaction,
      {onProgress},
      async (notes, chunkIndex) => {
        await addRecordEntry(getChunkPath(chunkIndex), notes);
        await addFileEntries(notes);
      },
    );
    await addRecordEntry(LIBRARY_PATH, {
      hasAppPasscode,
      settings: pick(settings, ARCHIVED_SETTING_NAMES),
      folders,
      chunkCount,
      fileCount: fileEntries.size,
    });
    return {
      entries: [...recordEntries, ...fileEntries.values()],
      needsPassword:
        hasAppPasscode || folders.some(folder => folder.hasPasscode),
      skippedFolderNames: skippedFolders.map(folder => folder.name),
      incompleteRecordNames: [...incompleteRecords.values()],
    };
  });
}
