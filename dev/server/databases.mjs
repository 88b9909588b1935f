import {userInfo} from 'node:os';
import pg from 'pg';

const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/tuckleaf_dev`;
const CONNECTION_TIMEOUT_MS = 3000;

const UNKNOWN_DATABASE = '3D000';
// A concurrent CREATE DATABASE fails with either of these.
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

/** Returns DATABASE_URL, or the URL of `databaseName` on the same server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName ?? url.pathname;
  return url.href;
}

async function runStatement(connectionString, sql) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl) {
  return pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

async function createDatabase(databaseUrl) {
  try {
    await runStatement(
      getDatabaseUrl('postgres'),
      `CREATE DATABASE ${getQuotedName(databaseUrl)}`,
    );
  } catch (error) {
    if (!DUPLICATE_DATABASE_CODES.includes(error.code)) {
      throw error;
    }
  }
}

/** Needs the CREATEDB privilege only if the database is missing. */
export async function ensureDatabase(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

export function dropDatabase(databaseUrl) {
  return runStatement(
    getDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}
