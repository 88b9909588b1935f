import {once} from 'node:events';
import {createApp} from './app.js';
import {createEvernoteProvider} from './cloud/evernote/provider.js';
import {createGoogleProvider} from './cloud/google/provider.js';
import {parseConfig} from './config.js';
import {deleteExpiredRows} from './db/expired_rows.js';
import {runMigrations} from './db/migrations.js';
import {createPool} from './db/pool.js';
import {createLogger} from './logger.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 10000;

function createProviders(config) {
  return {
    google:
      config.GOOGLE_CLIENT_ID &&
      createGoogleProvider({
        clientId: config.GOOGLE_CLIENT_ID,
        clientSecret: config.GOOGLE_CLIENT_SECRET,
      }),
    evernote:
      config.EVERNOTE_CONSUMER_KEY &&
      createEvernoteProvider({
        consumerKey: config.EVERNOTE_CONSUMER_KEY,
        consumerSecret: config.EVERNOTE_CONSUMER_SECRET,
      }),
  };
}

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const pool = createPool(config.DATABASE_URL, logger);
await runMigrations(pool, logger);

const app = createApp({
  pool,
  logger,
  providers: createProviders(config),
  encryptionKey: config.ENCRYPTION_KEY,
  publicUrl: config.PUBLIC_URL,
});
app.set('trust proxy', config.PROXY_COUNT);
const server = app.listen(config.PORT, config.HOST);

setInterval(
  () => deleteExpiredRows(pool).catch(error => logger.error(error)),
  CLEANUP_INTERVAL_MS,
);

async function shutDown(signal) {
  logger.info({signal}, 'Shutting down');
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  await pool.end();
  process.exit(0);
}

process.once('SIGINT', shutDown);
process.once('SIGTERM', shutDown);

await once(server, 'listening');
logger.info({port: server.address().port}, 'Listening');
