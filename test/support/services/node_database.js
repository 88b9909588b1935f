import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import memoize from 'lodash/memoize';

// better-sqlite3 binds a number as REAL, and a BigInt as INTEGER.
const toBinding = value => (Number.isInteger(value) ? BigInt(value) : value);

/** better-sqlite3 treats ?1, ?2 as named parameters. */
function toBindings(sql, parameters) {
  const values = parameters.map(toBinding);
  return sql.includes('?1')
    ? Object.fromEntries(values.map((value, index) => [index + 1, value]))
    : values;
}

export function createNodeDatabase(rootDirectory) {
  return {
    async open(directory) {
      await mkdir(path.join(rootDirectory, directory), {recursive: true});
      const sqlite = new Sqlite(
        path.join(rootDirectory, directory, 'library.sqlite'),
      );
      const prepare = memoize(sql => sqlite.prepare(sql));

      function execute(sql, parameters) {
        const statement = prepare(sql);
        const bindings = toBindings(sql, parameters);
        if (statement.reader) {
          return statement.all(bindings);
        }
        statement.run(bindings);
        return [];
      }

      const executeAll = sqlite.transaction(statements =>
        statements.forEach(([sql, parameters]) => execute(sql, parameters)),
      );
      return {
        query: async (sql, parameters) => execute(sql, parameters),
        batch: async statements => executeAll(statements),
        close: async () => sqlite.close(),
      };
    },
  };
}
