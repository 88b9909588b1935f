import * as fs from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {files, getAbsolutePath} from '../platform/files';
import {waitForModalDismissal} from '../platform/modal_dismissal';

/** Resolves to `cancelledResult` if the user dismisses the system's sheet. */
async function catchCancellation(promise, cancelledResult) {
  try {
    return await promise;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return cancelledResult;
    }
    throw error;
  }
}

async function pickDocuments() {
  await waitForModalDismissal();
  // Any type is allowed, because providers disagree on a zip's MIME type.
  const documents = await catchCancellation(
    pick({allowMultiSelection: true}),
    [],
  );
  return documents.map(({uri, name}) => ({uri, name: name ?? 'Untitled'}));
}

async function copyPicked({uri}, path) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked.zip'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${path}: ${copy.copyError}`);
  }
  await fs.mkdir(getAbsolutePath(path.slice(0, path.lastIndexOf('/'))));
  await fs.moveFile(
    decodeURIComponent(copy.localUri.replace('file://', '')),
    getAbsolutePath(path),
  );
}

async function saveFiles(zipFiles) {
  await waitForModalDismissal();
  // Android's sheet saves one file at a time.
  const batches = Platform.select({
    ios: [zipFiles],
    android: zipFiles.map(file => [file]),
  });
  for (const batch of batches) {
    const results = await saveDocuments({
      sourceUris: batch.map(({path}) => files.getUrl(path)),
      fileName: batch[0].name,
      mimeType: 'application/zip',
      copy: true,
    });
    const failure = results.find(result => result.error);
    if (failure) {
      throw new Error(
        `saveDocuments failed for ${failure.name}: ${failure.error}`,
      );
    }
  }
  return true;
}

const saveAs = zipFiles => catchCancellation(saveFiles(zipFiles), false);
const getDocumentPath = name => `${fs.DocumentDirectoryPath}/${name}`;

// Files and a connected computer show the app's Documents directory.
const iosSharedArea = {
  async publish(zipFiles) {
    for (const {name, path} of zipFiles) {
      await fs.copyFile(getAbsolutePath(path), getDocumentPath(name));
    }
    return true;
  },
  list: () => fs.readdir(fs.DocumentDirectoryPath),
  remove: name => fs.unlink(getDocumentPath(name)),
};

// The user chooses the location, and the app keeps no access to it.
const androidSharedArea = {
  publish: saveAs,
  list: async () => [],
  async remove(name) {
    throw new Error(`ENOENT: no such shared file: ${name}`);
  },
};

export const sharedFiles = {
  pick: pickDocuments,
  copyPicked,
  saveAs,
  ...Platform.select({ios: iosSharedArea, android: androidSharedArea}),
};
