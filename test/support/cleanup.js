import {mkdtempSync} from 'node:fs';
import {rm} from 'node:fs/promises';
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
  // Retried, because the reminder planner can still be writing a setting.
  addCleanup(() =>
    rm(directory, {recursive: true, force: true, maxRetries: 3}),
  );
  return directory;
}
