import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

/** Runs the production entry point on a free port, with no cloud keys. */
export async function spawnServer(databaseUrl) {
  const child = spawn(process.execPath, ['server/src/main.js'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      ENCRYPTION_KEY: randomBytes(32).toString('base64'),
      PUBLIC_URL: 'http://127.0.0.1',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      GOOGLE_CLIENT_ID: '',
      GOOGLE_CLIENT_SECRET: '',
      EVERNOTE_CONSUMER_KEY: '',
      EVERNOTE_CONSUMER_SECRET: '',
    },
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const lines = createInterface({input: child.stdout});
  const {value: firstLine} = await lines[Symbol.asyncIterator]().next();
  if (!firstLine) {
    throw new Error(`The server exited with code ${await exitCode}`);
  }
  // Later lines are discarded, because a full pipe would block the server.
  lines.close();
  child.stdout.resume();

  return {
    apiUrl: `http://127.0.0.1:${JSON.parse(firstLine).port}`,
    /** Resolves to the exit code. */
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
