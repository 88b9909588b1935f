import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';

// File sharing exposes Documents on iOS. On Android it is the private filesDir.
const ROOT_DIRECTORY = `${Platform.select({
  ios: fs.LibraryDirectoryPath,
  android: fs.DocumentDirectoryPath,
})}/Tuckleaf`;

export const getAbsolutePath = path => `${ROOT_DIRECTORY}/${path}`;

/** Creates the parent directory of `path`, and returns the absolute path. */
export async function createParent(path) {
  const absolutePath = getAbsolutePath(path);
  await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

export const files = {
  getUrl: path => `file://${encodeURI(getAbsolutePath(path))}`,
  exists: path => fs.exists(getAbsolutePath(path)),
  getSize: async path => (await fs.stat(getAbsolutePath(path))).size,

  readBytes: async path =>
    toByteArray(await fs.readFile(getAbsolutePath(path), 'base64')),

  readRange: async (path, offset, length) =>
    toByteArray(await fs.read(getAbsolutePath(path), length, offset, 'base64')),

  writeBytes: async (path, bytes) =>
    fs.writeFile(await createParent(path), fromByteArray(bytes), 'base64'),

  appendBytes: async (path, bytes) =>
    fs.appendFile(await createParent(path), fromByteArray(bytes), 'base64'),

  async move(sourcePath, targetPath) {
    // iOS does not overwrite an existing target.
    await files.remove(targetPath);
    await fs.moveFile(
      getAbsolutePath(sourcePath),
      await createParent(targetPath),
    );
  },

  async remove(path) {
    if (await files.exists(path)) {
      await fs.unlink(getAbsolutePath(path));
    }
  },

  list: async directory =>
    (await files.exists(directory))
      ? fs.readdir(getAbsolutePath(directory))
      : [],
};
