import {UserError} from '../rules/user_error';
import {ATTACHMENT_SCHEMA} from './schema/attachments';
import {CALENDAR_SCHEMA} from './schema/calendar';
import {COUNTER_SCHEMA} from './schema/counters';
import {FOLDER_SCHEMA} from './schema/folders';
import {NOTE_SCHEMA} from './schema/notes';
import {SEARCH_SCHEMA} from './schema/search';
import {SYNC_SCHEMA} from './schema/sync';

// Entry N upgrades user_version N to N + 1. A released entry is immutable.
export const MIGRATIONS = [
  [
    ...FOLDER_SCHEMA,
    ...NOTE_SCHEMA,
    ...COUNTER_SCHEMA,
    ...CALENDAR_SCHEMA,
    ...ATTACHMENT_SCHEMA,
    ...SEARCH_SCHEMA,
    ...SYNC_SCHEMA,
  ],
];

/** Returns the statements that upgrade a database from `schemaVersion`. */
export function getMigrationStatements(schemaVersion) {
  if (schemaVersion > MIGRATIONS.length) {
    throw new UserError(
      'These notes were saved by a newer Tuckleaf. Update the app to open them.',
    );
  }
  return MIGRATIONS.slice(schemaVersion)
    .flatMap((migration, index) => [
      ...migration,
      `PRAGMA user_version = ${schemaVersion + index + 1}`,
    ])
    .map(sql => [sql]);
}
