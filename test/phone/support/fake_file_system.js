import {existsSync, mkdirSync} from 'node:fs';
import fs from 'node:fs/promises';

/** The native half of react-native-fs, with iOS's stricter failure cases. */
export function createFileSystemModule(rootDirectory) {
  // The system creates this directory when it installs the app.
  mkdirSync(`${rootDirectory}/Documents`);
  return {
    getConstants: () => ({
      CachesDirectoryPath: `${rootDirectory}/Caches`,
      DocumentDirectoryPath: `${rootDirectory}/Documents`,
      ExternalDirectoryPath: `${rootDirectory}/External`,
      LibraryDirectoryPath: `${rootDirectory}/Library`,
      MainBundlePath: 'assets',
    }),
    exists: async path => existsSync(path),
    stat: fs.stat,
    mkdir: path => fs.mkdir(path, {recursive: true}),
    unlink: path => fs.rm(path, {recursive: true}),
    readDir: path => fs.readdir(path, {withFileTypes: true}),
    readFile: path => fs.readFile(path, 'base64'),
    readFileAssets: path => fs.readFile(`assets/${path}`, 'base64'),
    read: async (path, length, offset) =>
      (await fs.readFile(path)).toString('base64', offset, offset + length),
    writeFile: (path, base64) => fs.writeFile(path, base64, 'base64'),
    appendFile: (path, base64) => fs.appendFile(path, base64, 'base64'),
    copyFile: (sourcePath, targetPath) =>
      fs.copyFile(sourcePath, targetPath, fs.constants.COPYFILE_EXCL),
    async moveFile(sourcePath, targetPath) {
      await fs.link(sourcePath, targetPath);
      await fs.unlink(sourcePath);
    },
  };
}
