import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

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

/** Returns the first row, or null. `db` is a pool or a client. */
export async function queryFirst(db, sql, parameters) {
  const {rows} = await db.query(sql, parameters);
  return rows[0] ?? null;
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
