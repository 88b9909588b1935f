import {getDisplayTitle} from '../rules/note_preview';
import {tokenizeTag, tokenizeText} from '../rules/search_tokens';
import {parseNoteRow} from './note_rows';
import {buildUpdate} from './statements';

// Tokenizing longer text on each autosave would delay typing.
const MAX_SYNCHRONOUS_INDEX_LENGTH = 30000;

export function canIndexSynchronously(plainText) {
  return plainText.length <= MAX_SYNCHRONOUS_INDEX_LENGTH;
}

export function buildIndexInserts(note, plainText) {
  const {searchId, title, preview, tags} = note;
  const tagTokens = tags.map(tokenizeTag).join(' ');
  const titleTokens = tokenizeText(preview ? getDisplayTitle(note) : title);
  const textTokens = tokenizeText([title, ...tags, plainText].join('\n'));
  return [
    [
      'INSERT INTO title_index (rowid, tokens) VALUES (?, ?)',
      [searchId, `${titleTokens} ${tagTokens}`],
    ],
    [
      'INSERT INTO text_index (rowid, tokens) VALUES (?, ?)',
      [searchId, `${textTokens} ${tagTokens}`],
    ],
  ];
}

export function buildIndexDeletes(searchId) {
  return [
    ['DELETE FROM title_index WHERE rowid = ?', [searchId]],
    ['DELETE FROM text_index WHERE rowid = ?', [searchId]],
  ];
}

// Bypasses the gate: a folder can lock before its note is indexed.
async function indexNextPendingNote(db) {
  const row = await db.queryFirst(
    `SELECT notes.*, plainText FROM notes
     JOIN note_bodies ON noteId = notes.id
     WHERE isIndexed = 0 LIMIT 1`,
  );
  if (row) {
    await db.batch([
      buildUpdate('notes', row.id, {isIndexed: true}),
      ...buildIndexInserts(parseNoteRow(row), row.plainText),
    ]);
  }
  return row !== null;
}

/** Indexes the large notes whose saves deferred it. Returns no content. */
export async function indexPendingNotes(db) {
  let didIndex;
  do {
    didIndex = await db.withWriteLock(() => indexNextPendingNote(db));
  } while (didIndex);
}
