// Serves the preview, from source or with --built from a production build,
// together with the server and the stand-ins on the same port.
import {build, createServer, preview} from 'vite';
import {runMigrations} from '../server/src/db/migrations.js';
import {createPool} from '../server/src/db/pool.js';
import {createLogger} from '../server/src/logger.js';
import {createDevBackend} from './server/backend.mjs';
import {ensureDatabase, getDatabaseUrl} from './server/databases.mjs';
import {
  insertTestLogins,
  TEST_HANDLES,
  TEST_PASSWORD,
} from './server/test_logins.mjs';

const BACKEND_PATH_PATTERN = /^\/(api|stand-ins)\//;

const databaseUrl = getDatabaseUrl(process.env.DATABASE_NAME);
const logger = createLogger(process.env.LOG_LEVEL ?? 'warn');
const pool = createPool(databaseUrl, logger);

const getOrigin = ({config}) =>
  `http://${config.server.host}:${config.server.port}`;

function mountBackend(viteServer) {
  const backend = createDevBackend({
    origin: getOrigin(viteServer),
    pool,
    logger,
  });
  viteServer.middlewares.use((request, response, next) =>
    BACKEND_PATH_PATTERN.test(request.url)
      ? backend(request, response)
      : next(),
  );
}

async function startPreview() {
  const plugins = [
    {
      name: 'backend',
      configureServer: mountBackend,
      configurePreviewServer: mountBackend,
    },
  ];
  if (process.argv.includes('--built')) {
    await build({logLevel: 'warn'});
    return preview({plugins});
  }
  return (await createServer({plugins})).listen();
}

/** Resolves to the lines that describe the outcome. */
async function prepareDatabase() {
  try {
    await ensureDatabase(databaseUrl);
  } catch (error) {
    return [
      `PostgreSQL is not available (${error.message || error.code}).`,
      'The app works without it. For Transfer and Cloud Sync, start again with',
      'DATABASE_URL=postgres://user:password@host:5432/tuckleaf_dev',
    ];
  }
  await runMigrations(pool, logger);
  await insertTestLogins(pool);
  return TEST_HANDLES.map(handle => `Test login: ${handle} / ${TEST_PASSWORD}`);
}

const databaseLines = await prepareDatabase();
const origin = getOrigin(await startPreview());
console.log(
  [
    `App:        ${origin}/`,
    `Switches:   ${origin}/?dev`,
    `Google:     ${origin}/stand-ins/google/`,
    `Evernote:   ${origin}/stand-ins/evernote/`,
    ...databaseLines,
  ].join('\n'),
);
