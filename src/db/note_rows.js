// Converts between note records and rows of the notes table.
import {getDeadline} from '../rules/due_dates';
import {buildPreview, getDisplayTitle} from '../rules/note_preview';
import {isTodo} from '../rules/note_types';
import {getRepeatDay} from '../rules/repeats';
import {getNameSortKey} from '../rules/text_folding';
import {toWallDate} from '../rules/wall_clock';
import {buildDetailSelect} from './note_children';

export const NOTE_DEFAULTS = {
  type: 'memo',
  title: '',
  color: null,
  icon: null,
  font: null,
  fontSize: null,
  themeId: null,
  tags: [],
  priority: 0,
  dueAt: null,
  repeat: 'none',
  repeatDay: null,
  nextNoteId: null,
  alarmAt: null,
  done: false,
  position: 0,
  readOnly: false,
  deleted: false,
  deletedAt: null,
};

/** The columns that hold a note's own fields rather than derived values. */
export const NOTE_COLUMNS = [
  'id',
  'folderId',
  ...Object.keys(NOTE_DEFAULTS),
  'createdAt',
  'updatedAt',
];

/** Selects what a list needs from a gate view that is aliased as `note`. */
export const SUMMARY_COLUMNS = `serial, note.id, folderId, type, title, preview,
  tags, color, icon, font, fontSize, themeId, priority, dueAt, deadline, repeat,
  alarmAt, done, itemCount, checkedCount, diaryDate, updatedAt, deletedAt,
  (SELECT thumbnailUri FROM attachments WHERE id = note.coverAttachmentId)
    AS coverUri,
  ${buildDetailSelect('anniversary')} AS anniversary`;

function parseAnniversary(json) {
  const anniversary = JSON.parse(json);
  return {
    ...anniversary,
    isLunar: Boolean(anniversary.isLunar),
    isLeapMonth: Boolean(anniversary.isLeapMonth),
  };
}

/** Converts in place, which is faster than copying each row. */
export function parseSummaryRow(row) {
  row.tags = JSON.parse(row.tags);
  row.done = Boolean(row.done);
  row.anniversary &&= parseAnniversary(row.anniversary);
  return row;
}

/** `row` has every column of the notes table. */
export function parseNoteRow(row) {
  row.readOnly = Boolean(row.readOnly);
  row.deleted = Boolean(row.deleted);
  return parseSummaryRow(row);
}

/** Returns the columns that are derived from the result of parseBody. */
export function deriveBodyColumns({blocks, items, attachmentIds}) {
  return {
    preview: buildPreview(blocks),
    itemCount: items.length,
    checkedCount: items.filter(item => item.checked).length,
    coverAttachmentId: attachmentIds[0] ?? null,
  };
}

/** Returns the columns that are derived from a note's fields and preview. */
export function deriveFieldColumns(note) {
  return {
    done: note.done && isTodo(note),
    repeatDay: note.repeatDay ?? getRepeatDay(note.dueAt),
    sortName: getNameSortKey(getDisplayTitle(note)),
    deadline: note.dueAt && getDeadline(note.dueAt),
  };
}

export function getDiaryDate({diary, createdAt}) {
  return diary?.date ?? toWallDate(createdAt);
}
