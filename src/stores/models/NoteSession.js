import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import {flow, getEnv, types} from 'mobx-state-tree';
import {getNote} from '../../db/note_records';
import {updateNote} from '../../db/note_updates';
import {discardNote} from '../../db/trash';
import {isBlankNote} from '../../rules/blank_notes';
import {hasCheckedItems} from '../../rules/html/checklist';
import {createAutosave} from '../../utils/autosave';

const TEXT_FIELDS = ['title', 'bodyHtml'];
const DETAIL_FIELDS = [
  'tags',
  'dueAt',
  'alarmAt',
  'priority',
  'diary',
  'anniversary',
];

/**
 * One visit to a note. It is a tree of its own, so that it can finish saving
 * after its screen has closed. Its environment is `{root, db, record, isNew,
 * onSettled}`.
 */
export const NoteSession = types
  .model('NoteSession')
  .volatile(self => {
    const {record, isNew} = getEnv(self);
    const text = pick(record, TEXT_FIELDS);
    return {
      // The text is separate, so that a key does not re-render the details.
      note: omit(record, TEXT_FIELDS),
      text,
      is_stored: !isNew,
      pending_changes: {},
      pending_attachments: [],
      // Each becomes an earlier version once the stored text differs from it.
      snapshots: isNew ? [] : [{...text, createdAt: record.updatedAt}],
      save_error: null,
    };
  })
  .views(self => ({
    get has_unsaved_changes() {
      return !isEmpty(self.pending_changes);
    },
    /** A new note is not stored until it has content or details of its own. */
    get is_disposable() {
      const {isNew, record} = getEnv(self);
      return (
        isNew &&
        isBlankNote(self.text) &&
        DETAIL_FIELDS.every(field => isEqual(self.note[field], record[field]))
      );
    },
    get has_pictures() {
      return self.text.bodyHtml.includes('<img ');
    },
    get has_checked_items() {
      return hasCheckedItems(self.text.bodyHtml);
    },
  }))
  .actions(self => ({
    /** Reads back the fields that the database derives, such as `done`. */
    reloadNote: flow(function* () {
      const record = yield getNote(getEnv(self).db, self.note.id);
      self.note = {
        ...self.note,
        ...omit({...record, ...self.pending_changes}, [
          ...TEXT_FIELDS,
          'attachments',
        ]),
      };
    }),

    storeChanges: flow(function* () {
      const {db, root} = getEnv(self);
      const {note, text} = self;
      const changes = self.pending_changes;
      const newAttachments = self.pending_attachments;
      const oldSnapshots = self.snapshots.filter(
        snapshot => !isMatch(snapshot, text),
      );
      // A late retry must not write one library's note into another.
      if (isEmpty(changes) || db !== root.db) {
        return;
      }
      if (self.is_disposable) {
        yield discardNote(db, note.id);
        self.is_stored = false;
      } else if (self.is_stored) {
        const newVersions = oldSnapshots.filter(
          snapshot => !isBlankNote(snapshot),
        );
        yield updateNote(db, note.id, {
          ...changes,
          newAttachments,
          newVersions,
        });
      } else {
        yield root.notes.createNote({...note, ...text});
        self.is_stored = true;
      }
      self.pending_changes = omitBy(
        self.pending_changes,
        (value, field) => value === changes[field],
      );
      self.pending_attachments = difference(
        self.pending_attachments,
        newAttachments,
      );
      self.snapshots = difference(self.snapshots, oldSnapshots);
      if (!isEmpty(omit(changes, TEXT_FIELDS))) {
        yield self.reloadNote();
      }
    }),

    finishSave(error) {
      self.save_error = error;
      getEnv(self).onSettled(self);
    },
  }))
  .actions(self => {
    const autosave = createAutosave(self.storeChanges, self.finishSave);

    function addChanges(changes) {
      self.pending_changes = {...self.pending_changes, ...changes};
      autosave.schedule();
    }

    return {
      /** Resolves to false if the save failed, in which case it is retried. */
      save: () => autosave.flush(),
      cancelSave: () => autosave.cancel(),

      changeText(text) {
        self.text = text;
        addChanges(text);
      },

      changeFields(changes) {
        self.note = {...self.note, ...changes};
        addChanges(changes);
      },

      /** The rows are stored with the change of text that shows them. */
      addAttachments(attachments) {
        self.note = {
          ...self.note,
          attachments: [...self.note.attachments, ...attachments],
        };
        self.pending_attachments = [
          ...self.pending_attachments,
          ...attachments,
        ];
      },

      addSnapshot() {
        if (!self.snapshots.some(snapshot => isMatch(snapshot, self.text))) {
          self.snapshots = [
            ...self.snapshots,
            {...self.text, createdAt: Date.now()},
          ];
        }
      },
    };
  });
