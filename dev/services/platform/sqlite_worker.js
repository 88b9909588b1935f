import initializeSqlite from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import zipObject from 'lodash/zipObject';

// A database needs one pool slot for itself and one for its write-ahead log.
const SPARE_SLOT_COUNT = 4;

const connections = new Map();
let pool;

function executeStatement({sqlite, statements}, sql, parameters) {
  if (!statements.has(sql)) {
    statements.set(sql, sqlite.prepare(sql));
  }
  const statement = statements.get(sql);
  const rows = [];
  try {
    if (parameters.length > 0) {
      statement.bind(parameters);
    }
    while (statement.step()) {
      rows.push(statement.get([]));
    }
    statement.reset(true);
    const columnNames = rows.length > 0 ? statement.getColumnNames() : [];
    return rows.map(values => zipObject(columnNames, values));
  } catch (error) {
    statements.delete(sql);
    statement.finalize();
    throw error;
  }
}

expose({
  async initialize(deviceName) {
    const sqlite3 = await initializeSqlite();
    pool = await sqlite3.installOpfsSAHPoolVfs({
      name: `tuckleaf-${deviceName}`,
      preserveOnInitFailure: true,
    });
  },

  async open(directory) {
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_SLOT_COUNT);
    const sqlite = new pool.OpfsSAHPoolDb(`/${directory}/library.sqlite`);
    // This VFS has no shared memory, so WAL requires an exclusive lock.
    sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
    connections.set(directory, {sqlite, statements: new Map()});
  },

  query(directory, sql, parameters) {
    return executeStatement(connections.get(directory), sql, parameters);
  },

  batch(directory, statements) {
    const connection = connections.get(directory);
    connection.sqlite.transaction(() => {
      for (const [sql, parameters] of statements) {
        executeStatement(connection, sql, parameters);
      }
    });
  },

  close(directory) {
    connections.get(directory).sqlite.close();
    connections.delete(directory);
  },

  removeDirectory(directory) {
    pool
      .getFileNames()
      .filter(name => name.startsWith(`/${directory}/`))
      .forEach(name => pool.unlink(name));
  },
});
