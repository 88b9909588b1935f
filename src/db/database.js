import pLimit from 'p-limit';
import {GATE_STATEMENTS} from './gate';
import {getMigrationStatements} from './migrations';

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  'PRAGMA temp_store = MEMORY',
  // Building a temporary index reads the whole table on each query.
  'PRAGMA automatic_index = OFF',
];

/** Booleans bind as 0 or 1, and arrays as JSON for use with json_each. */
function toSqlValue(value) {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return Array.isArray(value) ? JSON.stringify(value) : (value ?? null);
}

/** One library's SQLite connection. All access passes through one queue. */
class Database {
  #connection;
  #statementQueue = pLimit(1);
  #writeLock = pLimit(1);
  #onWrite;
  #lastSearchId = 0;

  constructor(connection) {
    this.#connection = connection;
  }

  async initialize(onWrite) {
    const {user_version} = await this.queryFirst('PRAGMA user_version');
    // Throws for a newer schema before a pragma can modify the file.
    const migrationStatements = getMigrationStatements(user_version);
    for (const pragma of CONNECTION_PRAGMAS) {
      await this.query(pragma);
    }
    await this.batch([...migrationStatements, ...GATE_STATEMENTS]);
    // Bypasses the gate: search ids are unique across all folders.
    const {searchId} = await this.queryFirst(
      'SELECT coalesce(max(searchId), 0) AS searchId FROM notes',
    );
    this.#lastSearchId = searchId;
    this.#onWrite = onWrite;
  }

  query(sql, parameters = []) {
    return this.#statementQueue(() =>
      this.#connection.query(sql, parameters.map(toSqlValue)),
    );
  }

  async queryFirst(sql, parameters) {
    const [row = null] = await this.query(sql, parameters);
    return row;
  }

  /** Runs `[sql, parameters]` statements in one transaction. */
  async batch(statements) {
    if (statements.length === 0) {
      return;
    }
    const boundStatements = statements.map(([sql, parameters = []]) => [
      sql,
      parameters.map(toSqlValue),
    ]);
    await this.#statementQueue(() => this.#connection.batch(boundStatements));
    this.#onWrite?.();
  }

  /**
   * Runs `task(transaction)` atomically, for work that is too large for one
   * batch. All other access waits, so `task` must use only `transaction`.
   */
  async transaction(task) {
    const result = await this.withWriteLock(() =>
      this.#statementQueue(() => this.#runTransaction(task)),
    );
    this.#onWrite?.();
    return result;
  }

  async #runTransaction(task) {
    const query = (sql, parameters) => this.#connection.query(sql, parameters);
    const transaction = new Database({
      query,
      async batch(statements) {
        for (const statement of statements) {
          await query(...statement);
        }
      },
    });
    transaction.allocateSearchId = () => this.allocateSearchId();
    await transaction.query('BEGIN');
    try {
      const result = await task(transaction);
      await transaction.query('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails if SQLite has rolled back already, as on a full disk.
      await transaction.query('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  /** Serializes read-modify-write tasks in call order. Not re-entrant. */
  withWriteLock(task) {
    return this.#writeLock(task);
  }

  allocateSearchId() {
    this.#lastSearchId += 1;
    return this.#lastSearchId;
  }

  close() {
    return this.withWriteLock(() =>
      this.#statementQueue(() => this.#connection.close()),
    );
  }
}

/** Opens or creates the database in `directory`; `onWrite` follows a commit. */
export async function openDatabase(databaseService, directory, onWrite) {
  const db = new Database(await databaseService.open(directory));
  try {
    await db.initialize(onWrite);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
