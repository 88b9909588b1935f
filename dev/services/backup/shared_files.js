import {files, readBlob, writeBlob} from '../platform/files';

// Stands in for the Documents directory that iOS shares.
const SHARED_DIRECTORY = 'shared';
const OBJECT_URL_LIFETIME_MS = 60000;

function openFileChooser() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function downloadFiles(zipFiles) {
  for (const {name, path} of zipFiles) {
    const href = URL.createObjectURL(await readBlob(path));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
  }
  return true;
}

export const sharedFiles = {
  pick: openFileChooser,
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
