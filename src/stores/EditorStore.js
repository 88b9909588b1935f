import union from 'lodash/union';
import {flow, isAlive, types} from 'mobx-state-tree';
import {getNote, getNoteFolderId} from '../db/note_records';
import {NOTE_DEFAULTS} from '../db/note_rows';
import {isBlankNote} from '../rules/blank_notes';
import {addReaction} from './add_reaction';
import {BaseModel} from './models/BaseModel';
import {EditorCommands} from './models/EditorCommands';
import {EditorPage} from './models/EditorPage';
import {NoteSession} from './models/NoteSession';

const DRAFT_DEFAULTS = {
  ...NOTE_DEFAULTS,
  bodyHtml: '',
  diary: null,
  anniversary: null,
  attachments: [],
};

/** Opens and closes the note on the Note screen, and follows its locks. */
export const EditorStore = BaseModel.named('EditorStore')
  .props({
    commands: types.optional(EditorCommands, {}),
    page: types.optional(EditorPage, {}),
  })
  .volatile(() => ({
    // The Note route's `{noteId, draft, shouldFocus}`.
    target: null,
    folder_id: null,
    session: null,
    // Closed sessions whose last save is running or being retried.
    unsaved_sessions: [],
    is_missing: false,
    load_error: null,
    request_id: 0,
  }))
  .views(self => ({
    get is_readable() {
      const {library, locks} = self.root;
      return (
        library.is_open &&
        !locks.is_app_locked &&
        !locks.isLocked(self.folder_id)
      );
    },
  }))
  .actions(self => {
    function createSession(record, isNew) {
      const {db, root} = self;
      const onSettled = () => isAlive(self) && self.releaseSavedSessions();
      return NoteSession.create({}, {root, db, record, isNew, onSettled});
    }

    /** Resolves to `{session, folderId}`; a locked note has only the folder. */
    async function findNote({noteId, draft}) {
      const unsavedSession = self.unsaved_sessions.find(
        ({note}) => note.id === noteId,
      );
      if (unsavedSession) {
        return {
          session: unsavedSession,
          folderId: unsavedSession.note.folderId,
        };
      }
      const record = await getNote(self.db, noteId);
      if (record) {
        return {
          session: createSession(record, false),
          folderId: record.folderId,
        };
      }
      const folderId = await getNoteFolderId(self.db, noteId);
      if (folderId || !draft) {
        return {session: null, folderId};
      }
      const session = createSession(
        {...DRAFT_DEFAULTS, ...draft, id: noteId},
        true,
      );
      return {session, folderId: draft.folderId};
    }

    function startSession(session) {
      self.session = session;
      self.unsaved_sessions = self.unsaved_sessions.filter(
        other => other !== session,
      );
      self.page.showSession();
      const {anniversary, dueAt, readOnly} = session.note;
      const isBlank = isBlankNote(session.text);
      // The first words typed for a calendar item are its name, not its body.
      if (isBlank && (dueAt || anniversary)) {
        self.page.runCommand('selectTitle');
      }
      if ((self.target.shouldFocus || isBlank) && !readOnly) {
        self.page.runCommand('focus');
      }
    }

    return {
      afterAttach() {
        addReaction(
          self,
          () => self.is_readable,
          isReadable => (isReadable ? self.loadSession() : self.closeSession()),
        );
        addReaction(
          self,
          () => self.root.app.is_foreground,
          () => self.session?.save(),
        );
        addReaction(self, () => self.db, self.cancelSaves);
      },

      beforeDestroy() {
        self.session?.cancelSave();
        self.cancelSaves();
      },

      open(target) {
        self.closeSession();
        self.target = target;
        return self.loadSession();
      },

      close() {
        self.target = null;
        self.folder_id = null;
        return self.closeSession();
      },

      loadSession: flow(function* () {
        self.request_id += 1;
        self.load_error = null;
        self.is_missing = false;
        const requestId = self.request_id;
        if (!self.target || self.session) {
          return;
        }
        const [outcome] = yield Promise.allSettled([findNote(self.target)]);
        if (requestId !== self.request_id) {
          return;
        }
        if (outcome.status === 'rejected') {
          self.load_error = outcome.reason;
          return;
        }
        const {session, folderId} = outcome.value;
        self.folder_id = folderId;
        self.is_missing = self.is_readable && !session;
        if (self.is_readable && session) {
          startSession(session);
        }
      }),

      /** Empties the screen at once, and then stores what is still unsaved. */
      async closeSession() {
        const {session} = self;
        self.request_id += 1;
        if (session) {
          self.session = null;
          self.page.closeSession(session);
          await self.saveClosedSession(session);
        }
      },

      saveClosedSession: flow(function* (session) {
        self.unsaved_sessions = union(self.unsaved_sessions, [session]);
        if (!(yield session.save())) {
          self.root.toasts.show(
            'Your note is not saved yet. Tuckleaf will keep trying.',
          );
        }
      }),

      setFolderId(folderId) {
        self.folder_id = folderId;
      },

      releaseSavedSessions() {
        self.unsaved_sessions = self.unsaved_sessions.filter(
          session => session.has_unsaved_changes,
        );
      },

      cancelSaves() {
        self.unsaved_sessions.forEach(session => session.cancelSave());
        self.unsaved_sessions = [];
      },
    };
  });
