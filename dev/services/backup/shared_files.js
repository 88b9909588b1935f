import {chooseFiles, downloadBlob} from '../browser_files';
import {files, readBlob, writeBlob} from '../platform/files';

// Stands in for the Documents directory that iOS shares.
const SHARED_DIRECTORY = 'shared';

async function downloadFiles(zipFiles) {
  for (const {name, path} of zipFiles) {
    downloadBlob(name, await readBlob(path));
  }
  return true;
}

export const sharedFiles = {
  pick: () => chooseFiles({multiple: true}),
  copyPicked: (file, path) => writeBlob(path, file),

  async publish(zipFiles) {
    for (const {name, path} of zipFiles) {
      await writeBlob(`${SHARED_DIRECTORY}/${name}`, await readBlob(path));
    }
    return downloadFiles(zipFiles);
  },

  saveAs: downloadFiles,
  list: () => files.list(SHARED_DIRECTORY),
  remove: name => files.remove(`${SHARED_DIRECTORY}/${name}`),
};
