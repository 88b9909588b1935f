import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import nodePath from 'node:path';
import {pathToFileURL} from 'node:url';

export function createNodeFiles(rootDirectory) {
  const resolvePath = path => nodePath.join(rootDirectory, path);

  async function createParent(path) {
    await fs.mkdir(nodePath.dirname(resolvePath(path)), {recursive: true});
    return resolvePath(path);
  }

  async function readRange(path, offset, length) {
    const file = await fs.open(resolvePath(path));
    try {
      return (await file.read(Buffer.alloc(length), 0, length, offset)).buffer;
    } finally {
      await file.close();
    }
  }

  return {
    readBytes: path => fs.readFile(resolvePath(path)),
    readRange,
    writeBytes: async (path, bytes) =>
      fs.writeFile(await createParent(path), bytes),
    appendBytes: async (path, bytes) =>
      fs.appendFile(await createParent(path), bytes),
    move: async (sourcePath, targetPath) =>
      fs.rename(resolvePath(sourcePath), await createParent(targetPath)),
    remove: path => fs.rm(resolvePath(path), {recursive: true, force: true}),
    exists: async path => existsSync(resolvePath(path)),
    getSize: async path => (await fs.stat(resolvePath(path))).size,
    list: async path =>
      existsSync(resolvePath(path)) ? fs.readdir(resolvePath(path)) : [],
    getUrl: path => pathToFileURL(resolvePath(path)).href,
  };
}
