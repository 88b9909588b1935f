import {buildMatchExpression} from '../rules/search_tokens';
import {PAGE_SIZE} from './note_lists';
import {parseSummaryRow} from './note_rows';
import {indexPendingNotes} from './search_index';

// Converting columns to JavaScript values is most of a search's time.
const HIT_COLUMNS = `id, folderId, type, title, preview, tags, color, icon, font,
  fontSize, themeId, done, updatedAt, diaryDate, searchId`;

// CROSS JOIN keeps the index as the outer loop, so the scan stops at the limit.
function buildSearchSql(indexName, condition) {
  return `
    SELECT ${HIT_COLUMNS}, '${indexName}' AS matchedIndex,
      (SELECT plainText FROM note_bodies WHERE noteId = note.id) AS plainText
    FROM ${indexName}(?1) AS hit
    CROSS JOIN visible_notes AS note ON note.searchId = hit.rowid
    WHERE hit.rowid < CAST(?2 AS INTEGER) AND ${condition}
    ORDER BY hit.rowid DESC LIMIT ?3`;
}

const SEARCH_SQL = {
  title_index: buildSearchSql('title_index', '1'),
  text_index: buildSearchSql(
    'text_index',
    'note.searchId NOT IN (SELECT rowid FROM title_index(?1))',
  ),
};

/** Lists one page of matches: title matches first, then the newest. */
export async function searchNotes(
  db,
  {text, tags = []},
  {after, limit = PAGE_SIZE} = {},
) {
  const expression = buildMatchExpression(text, tags);
  if (!expression) {
    return [];
  }
  await indexPendingNotes(db);
  const queryIndex = (indexName, rowLimit) =>
    db.query(SEARCH_SQL[indexName], [
      expression,
      after?.matchedIndex === indexName
        ? after.searchId
        : Number.MAX_SAFE_INTEGER,
      rowLimit,
    ]);
  const titleRows =
    after?.matchedIndex === 'text_index'
      ? []
      : await queryIndex('title_index', limit);
  const textRows =
    titleRows.length < limit
      ? await queryIndex('text_index', limit - titleRows.length)
      : [];
  return [...titleRows, ...textRows].map(parseSummaryRow);
}
