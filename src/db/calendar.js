import {getAnniversaryFilters} from '../rules/anniversaries';
import {getEndOfDay} from '../rules/wall_clock';
import {parseSummaryRow, SUMMARY_COLUMNS} from './note_rows';

const CALENDAR_DAYS = `calendar_day AS MATERIALIZED (
  SELECT value ->> 'date' AS date, value ->> 'endOfDay' AS endOfDay,
    value -> 'filters' AS filters
  FROM json_each(?1)
)`;

function buildCalendarDay(date) {
  return {
    date,
    endOfDay: getEndOfDay(date),
    filters: getAnniversaryFilters(date),
  };
}

// The indexes on dueAt and alarmAt start with `done`.
function buildScheduleSource(column) {
  return `visible_notes AS note WHERE done IN (0, 1)
    AND ${column} BETWEEN calendar_day.date AND calendar_day.endOfDay`;
}

// Each source is a FROM and WHERE clause for the notes on `calendar_day`.
// CROSS JOIN fixes the join order, so that each starts with an index seek.
const DUE_SOURCE = buildScheduleSource('dueAt');
const ALARM_SOURCE = buildScheduleSource('alarmAt');

const DIARY_SOURCE = `diary_meta
  CROSS JOIN visible_notes AS note ON note.id = noteId
  WHERE diary_meta.date = calendar_day.date`;

// A note that has a next occurrence has passed its anniversary on to it.
const ANNIVERSARY_SOURCE = `json_each(calendar_day.filters)
  CROSS JOIN anniversaries
  CROSS JOIN visible_notes AS note ON note.id = noteId
  WHERE isLunar = value ->> 'isLunar' AND month = value ->> 'month'
    AND day BETWEEN value ->> 'minDay' AND value ->> 'maxDay'
    AND isLeapMonth = coalesce(value ->> 'isLeapMonth', isLeapMonth)
    AND nextNoteId IS NULL`;

/** Returns `{date, todo, diary, anniversary}` for each date; 1 marks a kind. */
export function listDayMarks(db, dates) {
  return db.query(
    `WITH ${CALENDAR_DAYS}
     SELECT date,
       EXISTS (SELECT 1 FROM ${DUE_SOURCE})
         OR EXISTS (SELECT 1 FROM ${ALARM_SOURCE}) AS todo,
       EXISTS (SELECT 1 FROM ${DIARY_SOURCE}) AS diary,
       EXISTS (SELECT 1 FROM ${ANNIVERSARY_SOURCE}) AS anniversary
     FROM calendar_day`,
    [dates.map(buildCalendarDay)],
  );
}

// A day's order: anniversaries, to-dos and alarms by time, then diary entries.
const DAY_ENTRIES = [
  ['anniversary', "'1'", ANNIVERSARY_SOURCE],
  ['todo', "'2' || deadline", DUE_SOURCE],
  ['todo', "'2' || alarmAt", ALARM_SOURCE],
  ['diary', "'3'", DIARY_SOURCE],
]
  .map(
    ([kind, sortKey, source]) =>
      `SELECT serial, '${kind}' AS kind, ${sortKey} AS sortKey
       FROM calendar_day CROSS JOIN ${source}`,
  )
  .join(' UNION ALL ');

/** Lists a page of the notes on `date`, each once, with its first `kind`. */
export async function listDayNotes(db, date, {after, limit}) {
  const rows = await db.query(
    `WITH ${CALENDAR_DAYS}, page AS (
       SELECT serial, kind, min(sortKey) AS firstSortKey FROM (${DAY_ENTRIES})
       GROUP BY serial HAVING (firstSortKey, serial) > (?2, ?3)
       ORDER BY firstSortKey, serial LIMIT ?4
     )
     SELECT ${SUMMARY_COLUMNS}, kind, firstSortKey,
       mood, weather
     FROM page CROSS JOIN visible_notes AS note USING (serial)
     LEFT JOIN diary_meta ON diary_meta.noteId = note.id
     ORDER BY firstSortKey, serial`,
    [
      [buildCalendarDay(date)],
      after?.firstSortKey ?? '',
      after?.serial ?? 0,
      limit,
    ],
  );
  return rows.map(parseSummaryRow);
}
