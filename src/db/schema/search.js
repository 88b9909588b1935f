const FTS_OPTIONS =
  "tokens, content = '', contentless_delete = 1, prefix = '1 2 3', tokenize = 'ascii'";

// The rowid of both tables is notes.searchId, a counter that increases on each
// save, so a newest-first search stops after one page.
export const SEARCH_SCHEMA = [
  `CREATE VIRTUAL TABLE title_index USING fts5 (${FTS_OPTIONS})`,
  `CREATE VIRTUAL TABLE text_index USING fts5 (${FTS_OPTIONS})`,
  `CREATE TRIGGER unindex_deleted_note AFTER DELETE ON notes BEGIN
    DELETE FROM title_index WHERE rowid = old.searchId;
    DELETE FROM text_index WHERE rowid = old.searchId;
  END`,
  'CREATE INDEX unindexed_notes ON notes (searchId) WHERE isIndexed = 0',
];
