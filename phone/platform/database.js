import {open} from '@op-engineering/op-sqlite';
import {getAbsolutePath} from './files';

export const database = {
  async open(directory) {
    // op-sqlite creates the directories of `location`.
    const sqlite = open({
      name: 'library.sqlite',
      location: getAbsolutePath(directory),
    });
    return {
      query: async (sql, parameters) =>
        (await sqlite.execute(sql, parameters)).rows,
      batch: statements => sqlite.executeBatch(statements),
      close: () => sqlite.closeAsync(),
    };
  },
};
