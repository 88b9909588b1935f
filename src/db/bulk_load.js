const FTS_TABLES = ['title_index', 'text_index'];

const DEFAULT_FTS_OPTIONS = {automerge: 4, crisismerge: 16, hashsize: 2 ** 20};
// One index segment per batch, merged once at the end.
const BULK_FTS_OPTIONS = {automerge: 0, crisismerge: 256, hashsize: 2 ** 23};

function buildFtsCommands(valuesByCommand) {
  return FTS_TABLES.flatMap(tableName =>
    Object.entries(valuesByCommand).map(([command, value]) => [
      `INSERT INTO ${tableName} (${tableName}, rank)
       VALUES ('${command}', ${value})`,
    ]),
  );
}

/**
 * Runs `task`, which fills a new database, without indexes or a journal file.
 * A failure or crash can corrupt `db`, so it must be disposable until the end.
 */
export async function runBulkLoad(db, task) {
  const indexes = await db.query(
    "SELECT name, sql FROM sqlite_schema WHERE sql GLOB 'CREATE INDEX *'",
  );
  await db.query('PRAGMA journal_mode = MEMORY');
  await db.query('PRAGMA synchronous = OFF');
  await db.batch([
    ...indexes.map(({name}) => [`DROP INDEX ${name}`]),
    ...buildFtsCommands(BULK_FTS_OPTIONS),
  ]);
  const result = await task();
  // The last commit flushes the whole file to storage.
  await db.query('PRAGMA synchronous = FULL');
  await db.batch([
    ...indexes.map(({sql}) => [sql]),
    ...buildFtsCommands({optimize: null, ...DEFAULT_FTS_OPTIONS}),
  ]);
  await db.query('PRAGMA journal_mode = WAL');
  return result;
}
