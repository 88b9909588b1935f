// Statements for the tables whose rows belong to one note.
import {truncateText} from '../rules/graphemes';
import {MAX_LIST_ITEM_LENGTH, MAX_VERSIONS_PER_NOTE} from '../rules/limits';
import {createId} from '../utils/ids';
import {buildInsert, buildJsonObject, pickColumns} from './statements';

export const ATTACHMENT_COLUMNS = [
  'id',
  'kind',
  'fileUri',
  'thumbnailUri',
  'width',
  'height',
  'mapLat',
  'mapLng',
  'mapZoom',
  'pinLat',
  'pinLng',
  'pinLabel',
  'strokesJson',
];

export const VERSION_COLUMNS = ['id', 'createdAt', 'title', 'bodyHtml'];

/** The one-to-one tables, by the note record's property name. */
const DETAIL_TABLES = {
  diary: {tableName: 'diary_meta', columns: ['date', 'mood', 'weather']},
  anniversary: {
    tableName: 'anniversaries',
    columns: ['month', 'day', 'isLunar', 'isLeapMonth', 'remindDaysBefore'],
  },
};

/** Returns a subquery for one detail of the row aliased as `note`, as JSON. */
export function buildDetailSelect(property) {
  const {tableName, columns} = DETAIL_TABLES[property];
  return `(SELECT ${buildJsonObject(columns)} FROM ${tableName}
           WHERE noteId = note.id)`;
}

export function buildDetailInserts(noteId, fields) {
  return Object.entries(DETAIL_TABLES)
    .filter(([property]) => fields[property])
    .map(([property, {tableName, columns}]) =>
      buildInsert(tableName, {
        noteId,
        ...pickColumns(fields[property], columns),
      }),
    );
}

export function buildDetailUpdates(noteId, changes) {
  const deletes = Object.entries(DETAIL_TABLES)
    .filter(([property]) => changes[property] !== undefined)
    .map(([, {tableName}]) => [
      `DELETE FROM ${tableName} WHERE noteId = ?`,
      [noteId],
    ]);
  return [...deletes, ...buildDetailInserts(noteId, changes)];
}

/** The rows mirror the body, which keeps the full text of a long item. */
export function buildItemUpserts(noteId, items) {
  return items.map(({text, checked}, position) => [
    `INSERT INTO list_items (id, noteId, text, checked, position)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET text = excluded.text, checked = excluded.checked`,
    [
      createId(),
      noteId,
      truncateText(text, MAX_LIST_ITEM_LENGTH),
      checked,
      position,
    ],
  ]);
}

export function buildAttachmentInsert(noteId, attachment, isInBody) {
  return buildInsert('attachments', {
    ...pickColumns(attachment, ATTACHMENT_COLUMNS),
    noteId,
    isInBody,
  });
}

/** Inserts `versions`, then deletes the oldest ones beyond the limit. */
export function buildVersionInserts(noteId, versions) {
  if (versions.length === 0) {
    return [];
  }
  return [
    ...versions.map(version =>
      buildInsert('note_versions', {
        id: createId(),
        ...pickColumns(version, VERSION_COLUMNS),
        noteId,
      }),
    ),
    [
      `DELETE FROM note_versions WHERE rowid IN (
         SELECT rowid FROM note_versions WHERE noteId = ?
         ORDER BY createdAt DESC, rowid DESC
         LIMIT -1 OFFSET ${MAX_VERSIONS_PER_NOTE}
       )`,
      [noteId],
    ],
  ];
}

/** `body` is the result of parseBody(bodyHtml). */
export function buildBodyUpdate(noteId, bodyHtml, body) {
  return [
    [
      'UPDATE note_bodies SET bodyHtml = ?, plainText = ? WHERE noteId = ?',
      [bodyHtml, body.plainText, noteId],
    ],
    [
      'DELETE FROM list_items WHERE noteId = ? AND position >= ?',
      [noteId, body.items.length],
    ],
    ...buildItemUpserts(noteId, body.items),
    [
      `UPDATE attachments SET isInBody = id IN (SELECT value FROM json_each(?))
       WHERE noteId = ?`,
      [body.attachmentIds, noteId],
    ],
  ];
}
