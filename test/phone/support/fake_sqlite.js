import {createNodeDatabase} from '../../support/services/node_database';

function openConnection({location}) {
  const connection = createNodeDatabase('/').open(location);
  return {
    execute: async (sql, parameters) => ({
      rows: await (await connection).query(sql, parameters),
    }),
    executeBatch: async statements => (await connection).batch(statements),
    flushPendingReactiveQueries: jest.fn(),
    close: async () => (await connection).close(),
  };
}

/** The native half of op-sqlite, on better-sqlite3. */
export const sqliteModule = {
  install() {
    global.__OPSQLiteProxy = {open: openConnection};
    return true;
  },
};
