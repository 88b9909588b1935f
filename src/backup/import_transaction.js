import memoize from 'lodash/memoize';
import {buildCandidateDelete, buildPasscodeAddition} from '../db/library_merge';
import {addOrphanCandidates} from '../db/orphan_files';
import {hashPasscode} from '../db/passcode_hashes';
import {listFileUris, mapFileUris} from '../rules/record_files';
import {createId} from '../utils/ids';

async function hashPasscodes(services, db, passcodes) {
  const hashes = [];
  for (const [scope, passcode] of passcodes) {
    hashes.push([scope, await hashPasscode(services, db, passcode)]);
  }
  return hashes;
}

/**
 * Runs `task(transaction, moveFiles)` and adds `passcodes`, a Map by scope, in
 * one transaction of `target`. `moveFiles(record)` moves a record's files from
 * `source` and returns it with their new URIs. A rollback leaves them orphans.
 */
export async function runImportTransaction(
  services,
  {source, target, passcodes},
  task,
) {
  const {files} = services;
  // New names keep an archive from overwriting or referencing existing files.
  const getTargetUri = memoize(fileUri =>
    fileUri.replace(/\/[^.]+/, `/${createId()}`),
  );
  const fileNames = await files.list(`${source.directory}/files`);
  const unmovedUris = new Set(fileNames.map(name => `files/${name}`));
  const candidateUris = [...unmovedUris].map(getTargetUri);

  async function moveFiles(record) {
    for (const fileUri of listFileUris(record)) {
      if (unmovedUris.delete(fileUri)) {
        await files.move(
          `${source.directory}/${fileUri}`,
          `${target.directory}/${getTargetUri(fileUri)}`,
        );
      }
    }
    return mapFileUris(record, getTargetUri);
  }

  const hashes = await hashPasscodes(services, target.db, passcodes);
  await addOrphanCandidates(target.db, candidateUris);
  return target.db.transaction(async transaction => {
    await transaction.batch([buildCandidateDelete(candidateUris)]);
    const result = await task(transaction, moveFiles);
    await transaction.batch(hashes.map(buildPasscodeAddition));
    return result;
  });
}
