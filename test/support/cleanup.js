import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const cleanupTasks = [];

afterEach(async () => {
  for (const task of cleanupTasks.splice(0).reverse()) {
    await task();
  }
});

export function addCleanup(task) {
  cleanupTasks.push(task);
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'tuckleaf-'));
  addCleanup(() => rmSync(directory, {recursive: true, force: true}));
  return directory;
}
