const INCREMENT_COUNTS = `
  UPDATE folders SET noteCount = noteCount + 1
  WHERE id = new.folderId AND new.deleted = 0;
  INSERT INTO tags (folderId, name, noteCount)
  SELECT new.folderId, value, 1 FROM json_each(new.tags) WHERE new.deleted = 0
  ON CONFLICT DO UPDATE SET noteCount = noteCount + 1;`;

const DECREMENT_COUNTS = `
  UPDATE folders SET noteCount = noteCount - 1
  WHERE id = old.folderId AND old.deleted = 0;
  UPDATE tags SET noteCount = noteCount - 1
  WHERE folderId = old.folderId AND old.deleted = 0
    AND name IN (SELECT value FROM json_each(old.tags));
  DELETE FROM tags
  WHERE folderId = old.folderId AND noteCount = 0
    AND name IN (SELECT value FROM json_each(old.tags));`;

export const COUNTER_SCHEMA = [
  // Tags are counted per folder so that the gate can hide a locked folder's.
  `CREATE TABLE tags (
    folderId TEXT NOT NULL,
    name TEXT NOT NULL,
    noteCount INTEGER NOT NULL,
    PRIMARY KEY (folderId, name)
  ) WITHOUT ROWID`,

  `CREATE TRIGGER count_inserted_note AFTER INSERT ON notes
   BEGIN ${INCREMENT_COUNTS} END`,
  `CREATE TRIGGER count_updated_note
   AFTER UPDATE OF folderId, deleted, tags ON notes
   BEGIN ${DECREMENT_COUNTS} ${INCREMENT_COUNTS} END`,
  `CREATE TRIGGER count_deleted_note AFTER DELETE ON notes
   BEGIN ${DECREMENT_COUNTS} END`,
];
