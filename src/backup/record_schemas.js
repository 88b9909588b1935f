import * as v from 'valibot';
import {APP_SCOPE} from '../db/gate';
import {SORT_LABELS, VIEW_LABELS} from '../rules/folders';
import {MAX_FOLDER_NAME_LENGTH} from '../rules/limits';
import {
  allowNull,
  COLOR_SCHEMA,
  createIntegerSchema,
  createTextSchema,
  ID_SCHEMA,
  NOTE_RECORD_SCHEMA,
  OPTION_ID_SCHEMA,
  THEME_ID_SCHEMA,
  TIMESTAMP_SCHEMA,
} from '../rules/note_schema';

const COUNT_SCHEMA = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);

const FOLDER_SCHEMA = v.object({
  // A folder's id is its lock scope, so it must differ from the app's.
  id: v.pipe(ID_SCHEMA, v.notValue(APP_SCOPE)),
  name: v.pipe(createTextSchema(MAX_FOLDER_NAME_LENGTH), v.nonEmpty()),
  color: COLOR_SCHEMA,
  icon: OPTION_ID_SCHEMA,
  font: allowNull(OPTION_ID_SCHEMA),
  themeId: allowNull(THEME_ID_SCHEMA),
  view: v.picklist(Object.keys(VIEW_LABELS)),
  sort: allowNull(v.picklist(Object.keys(SORT_LABELS))),
  sortReversed: v.boolean(),
  position: v.pipe(v.number(), v.safeInteger()),
  createdAt: TIMESTAMP_SCHEMA,
  updatedAt: TIMESTAMP_SCHEMA,
  deletedAt: allowNull(TIMESTAMP_SCHEMA),
  neverExpires: v.boolean(),
  hasPasscode: v.boolean(),
});

const SETTINGS_SCHEMA = v.partial(
  v.object({
    appearance: v.picklist(['system', 'light', 'dark']),
    transitionFix: v.boolean(),
    overdueAlarm: v.boolean(),
    defaultStyle: v.partial(
      v.pick(NOTE_RECORD_SCHEMA, [
        'color',
        'icon',
        'font',
        'fontSize',
        'themeId',
      ]),
    ),
    recentColors: v.array(COLOR_SCHEMA),
  }),
);

export const ARCHIVED_SETTING_NAMES = Object.keys(SETTINGS_SCHEMA.entries);

export const LIBRARY_SCHEMA = v.object({
  hasAppPasscode: v.boolean(),
  settings: SETTINGS_SCHEMA,
  folders: v.array(FOLDER_SCHEMA),
  chunkCount: COUNT_SCHEMA,
  fileCount: COUNT_SCHEMA,
});

export const NOTE_CHUNK_SCHEMA = v.array(NOTE_RECORD_SCHEMA);
