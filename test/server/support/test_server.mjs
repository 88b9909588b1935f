import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {createDevBackend} from '../../../dev/server/backend.mjs';
import {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
} from '../../../dev/server/databases.mjs';
import {runMigrations} from '../../../server/src/db/migrations.js';
import {createPool} from '../../../server/src/db/pool.js';
import {createLogger} from '../../../server/src/logger.js';

/** Returns the URL of a new, empty database. */
export async function createTestDatabase() {
  const databaseUrl = getDatabaseUrl(`tuckleaf_test_${randomUUID()}`);
  await ensureDatabase(databaseUrl);
  return databaseUrl;
}

/** Serves the API and the stand-ins on a free port, with their own database. */
export async function startTestServer(appOptions) {
  const databaseUrl = await createTestDatabase();
  const logLines = [];
  const logger = createLogger('info', {write: line => logLines.push(line)});
  const pool = createPool(databaseUrl, logger);
  await runMigrations(pool, logger);

  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const origin = `http://127.0.0.1:${httpServer.address().port}`;
  httpServer.on(
    'request',
    createDevBackend({origin, pool, logger, ...appOptions}),
  );

  async function stop() {
    httpServer.close().closeAllConnections();
    await pool.end();
    await dropDatabase(databaseUrl);
  }

  return {origin, apiUrl: `${origin}/api`, pool, logLines, stop};
}
