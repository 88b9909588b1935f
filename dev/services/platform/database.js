import {wrap} from 'comlink';
import {DEVICE_NAME} from '../../flags';
import {files} from './files';
import {acquireTabLock} from './tab_lock';

const worker = wrap(
  new Worker(new URL('./sqlite_worker.js', import.meta.url), {type: 'module'}),
);
const initialization = acquireTabLock().then(() =>
  worker.initialize(DEVICE_NAME),
);

export const database = {
  async open(directory) {
    await initialization;
    // The database is in SQLite's own pool; this entry makes `files` list it.
    await Promise.all([
      worker.open(directory),
      files.writeBytes(`${directory}/library.sqlite`, new Uint8Array()),
    ]);
    return {
      query: (sql, parameters) => worker.query(directory, sql, parameters),
      batch: statements => worker.batch(directory, statements),
      close: () => worker.close(directory),
    };
  },
};

export async function removeDatabases(directory) {
  await initialization;
  await worker.removeDirectory(directory);
}
