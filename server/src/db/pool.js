import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

const statementNames = new Map();

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits 'error', which ends the process if unhandled: on
  // the pool while the client is idle, and on the client while it is in use.
  const logError = error => logger.warn(error);
  pool.on('error', logError);
  pool.on('acquire', client => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));
  return pool;
}

/**
 * Runs `sql`, which must be a constant, as a prepared statement, so that each
 * connection parses it once. `db` is a pool or a client.
 */
export async function queryRows(db, sql, parameters) {
  if (!statementNames.has(sql)) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  const name = statementNames.get(sql);
  const {rows} = await db.query({name, text: sql, values: parameters});
  return rows;
}

export async function queryFirst(db, sql, parameters) {
  const [row = null] = await queryRows(db, sql, parameters);
  return row;
}

export async function runTransaction(pool, task) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await task(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
