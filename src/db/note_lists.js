// Keyset paging: `after` is the last row of the previous page.
import {getEndOfDay} from '../rules/wall_clock';
import {buildOrderBy, getNoteOrder} from './note_order';
import {parseSummaryRow, SUMMARY_COLUMNS} from './note_rows';

export const PAGE_SIZE = 50;

const DIARY_COLUMNS = `,
  (SELECT mood FROM diary_meta WHERE noteId = note.id) AS mood,
  (SELECT weather FROM diary_meta WHERE noteId = note.id) AS weather`;

const getKeyAlias = (key, index) => `sortKey${index}`;

/** Returns the `[sql, parameters]` condition for rows that follow `after`. */
function buildKeysetCondition({keys, isDescending}, after, isDiary) {
  if (!after) {
    return ['1', []];
  }
  const operator = isDescending ? '<' : '>';
  const values = keys.map(getKeyAlias).map(alias => after[alias]);
  const comparison = `(${keys}) ${operator} (${keys.map(() => '?')})`;
  if (isDiary) {
    return [
      `diaryDate <= ? AND (diaryDate < ? OR ${comparison})`,
      [after.diaryDate, after.diaryDate, ...values],
    ];
  }
  // SQLite does not seek an expression index by a row value alone.
  return [
    `${keys[0]} ${operator}= ? AND ${comparison}`,
    [values[0], ...values],
  ];
}

/**
 * Lists one page of a folder. `listing` is `{folderId, view, sort,
 * sortReversed}`, with `done` to select only open or only completed notes.
 */
export async function listFolderNotes(
  db,
  listing,
  {after, limit = PAGE_SIZE} = {},
) {
  const order = getNoteOrder(listing);
  const isDiary = listing.view === 'diary';
  const [condition, parameters] = buildKeysetCondition(order, after, isDiary);
  const keyAliases = order.keys.map(getKeyAlias);
  const doneValues = listing.done === undefined ? [0, 1] : [listing.done];
  const select = `
    SELECT ${SUMMARY_COLUMNS} ${isDiary ? DIARY_COLUMNS : ''},
      ${order.keys.map((key, index) => `${key} AS ${keyAliases[index]}`)}
    FROM visible_notes AS note
    WHERE folderId = ? AND done = ? AND ${condition}`;
  const rows = await db.query(
    `${doneValues.map(() => select).join(' UNION ALL ')}
     ORDER BY ${isDiary ? 'diaryDate DESC,' : ''}
       ${buildOrderBy({...order, keys: keyAliases})}
     LIMIT ?`,
    [
      ...doneValues.flatMap(done => [listing.folderId, done, ...parameters]),
      limit,
    ],
  );
  return rows.map(parseSummaryRow);
}

export async function countDoneNotes(db, folderId) {
  const {doneCount} = await db.queryFirst(
    `SELECT count(*) AS doneCount FROM visible_notes
     WHERE folderId = ? AND done = 1`,
    [folderId],
  );
  return doneCount;
}

/** Lists the due and overdue to-dos of all folders, earliest first. */
export async function listDueTodos(db, today, {after, limit = PAGE_SIZE} = {}) {
  const rows = await db.query(
    `SELECT ${SUMMARY_COLUMNS} FROM visible_notes AS note
     WHERE done = 0 AND deadline <= ? AND (deadline, serial) > (?, ?)
     ORDER BY deadline, serial LIMIT ?`,
    [getEndOfDay(today), after?.deadline ?? '', after?.serial ?? 0, limit],
  );
  return rows.map(parseSummaryRow);
}
