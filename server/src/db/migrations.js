import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';

const MIGRATIONS_URL = new URL('../../migrations', import.meta.url);

/** Applies pending migrations. Instances that start together wait in turn. */
export async function runMigrations(pool, logger) {
  const client = await pool.connect();
  try {
    // The runner's own lock fails when it is held, instead of waiting.
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await runner({
      dbClient: client,
      dir: fileURLToPath(MIGRATIONS_URL),
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      log: message => logger.debug(message),
    });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
