// The shape of a note record from outside the app: an archive or a transfer.
// It does not sanitize HTML, so each bodyHtml must also pass through cleanHtml.
import {isExists} from 'date-fns/isExists';
import * as v from 'valibot';
import {ATTACHMENT_KIND_LABELS} from './attachments';
import {isWithinLength} from './graphemes';
import {
  MAX_FONT_SIZE,
  MAX_PRIORITY,
  MAX_REMIND_DAYS_BEFORE,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_FONT_SIZE,
} from './limits';
import {NOTE_TYPE_LABELS} from './note_types';
import {REPEAT_LABELS} from './repeats';

const MAX_TIMESTAMP = Date.UTC(9999, 0);
const FILE_URI_SOURCE = 'files/[\\w-]{1,64}(\\.\\w{1,16}){1,2}';
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const WALL_CLOCK_PATTERN = /^(\d{4})-(\d\d)-(\d\d)(T([01]\d|2[0-3]):[0-5]\d)?$/;

export const FILE_URI_PATTERN = new RegExp(`^${FILE_URI_SOURCE}$`);

function isWallClock(text) {
  const match = WALL_CLOCK_PATTERN.exec(text);
  return (
    match !== null &&
    isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]))
  );
}

export function createIntegerSchema(minimum, maximum) {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(minimum),
    v.maxValue(maximum),
  );
}

export function createTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.check(text => isWithinLength(text, maxLength)),
  );
}

/** Accepts null or a missing value, and outputs null for both. */
export function allowNull(schema) {
  return v.nullish(schema, null);
}

export const ID_SCHEMA = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const TIMESTAMP_SCHEMA = createIntegerSchema(0, MAX_TIMESTAMP);
export const COLOR_SCHEMA = v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i));

/** An icon, font, mood or weather. Unknown ones are kept for newer versions. */
export const OPTION_ID_SCHEMA = v.pipe(v.string(), v.maxLength(128));

export const THEME_ID_SCHEMA = v.pipe(
  OPTION_ID_SCHEMA,
  v.regex(new RegExp(`^(?!photo:)|^photo:${FILE_URI_SOURCE}$`)),
);

const FILE_URI_SCHEMA = v.pipe(v.string(), v.regex(FILE_URI_PATTERN));
const TITLE_SCHEMA = createTextSchema(MAX_TITLE_LENGTH);
const WALL_CLOCK_SCHEMA = v.pipe(v.string(), v.check(isWallClock));
const FINITE_NUMBER_SCHEMA = v.pipe(v.number(), v.finite());
const DIMENSION_SCHEMA = v.pipe(FINITE_NUMBER_SCHEMA, v.minValue(1));

const ATTACHMENT_SCHEMA = v.object({
  id: ID_SCHEMA,
  kind: v.picklist(Object.keys(ATTACHMENT_KIND_LABELS)),
  fileUri: FILE_URI_SCHEMA,
  thumbnailUri: FILE_URI_SCHEMA,
  width: DIMENSION_SCHEMA,
  height: DIMENSION_SCHEMA,
  mapLat: allowNull(FINITE_NUMBER_SCHEMA),
  mapLng: allowNull(FINITE_NUMBER_SCHEMA),
  mapZoom: allowNull(FINITE_NUMBER_SCHEMA),
  pinLat: allowNull(FINITE_NUMBER_SCHEMA),
  pinLng: allowNull(FINITE_NUMBER_SCHEMA),
  pinLabel: allowNull(v.string()),
  strokesJson: allowNull(v.string()),
});

const DIARY_SCHEMA = v.object({
  date: v.pipe(WALL_CLOCK_SCHEMA, v.regex(DATE_PATTERN)),
  mood: allowNull(OPTION_ID_SCHEMA),
  weather: allowNull(OPTION_ID_SCHEMA),
});

const ANNIVERSARY_SCHEMA = v.object({
  month: createIntegerSchema(1, 12),
  day: createIntegerSchema(1, 31),
  isLunar: v.boolean(),
  isLeapMonth: v.boolean(),
  remindDaysBefore: createIntegerSchema(0, MAX_REMIND_DAYS_BEFORE),
});

const VERSION_SCHEMA = v.object({
  id: ID_SCHEMA,
  createdAt: TIMESTAMP_SCHEMA,
  title: TITLE_SCHEMA,
  bodyHtml: v.string(),
});

/** A note's content, without the fields that are library-specific. */
export const NOTE_CONTENT_SCHEMA = v.object({
  type: v.picklist(Object.keys(NOTE_TYPE_LABELS)),
  title: TITLE_SCHEMA,
  bodyHtml: v.string(),
  color: allowNull(COLOR_SCHEMA),
  icon: allowNull(OPTION_ID_SCHEMA),
  font: allowNull(OPTION_ID_SCHEMA),
  fontSize: allowNull(createIntegerSchema(MIN_FONT_SIZE, MAX_FONT_SIZE)),
  themeId: allowNull(THEME_ID_SCHEMA),
  tags: v.array(createTextSchema(MAX_TAG_LENGTH)),
  priority: createIntegerSchema(0, MAX_PRIORITY),
  dueAt: allowNull(WALL_CLOCK_SCHEMA),
  repeat: v.picklist(Object.keys(REPEAT_LABELS)),
  repeatDay: allowNull(createIntegerSchema(1, 31)),
  alarmAt: allowNull(WALL_CLOCK_SCHEMA),
  done: v.boolean(),
  readOnly: v.boolean(),
  diary: allowNull(DIARY_SCHEMA),
  anniversary: allowNull(ANNIVERSARY_SCHEMA),
  attachments: v.array(ATTACHMENT_SCHEMA),
});

export const NOTE_RECORD_SCHEMA = v.object({
  ...NOTE_CONTENT_SCHEMA.entries,
  id: ID_SCHEMA,
  folderId: ID_SCHEMA,
  nextNoteId: allowNull(ID_SCHEMA),
  position: FINITE_NUMBER_SCHEMA,
  createdAt: TIMESTAMP_SCHEMA,
  updatedAt: TIMESTAMP_SCHEMA,
  deleted: v.boolean(),
  deletedAt: allowNull(TIMESTAMP_SCHEMA),
  versions: v.array(VERSION_SCHEMA),
});
