import {flow, types} from 'mobx-state-tree';
import {AppStore} from './AppStore';
import {BackupStore} from './BackupStore';
import {CalendarStore} from './CalendarStore';
import {CaptureStore} from './CaptureStore';
import {EditionStore} from './EditionStore';
import {EditorStore} from './EditorStore';
import {FolderNotesStore} from './FolderNotesStore';
import {FolderStore} from './FolderStore';
import {LibraryStore} from './LibraryStore';
import {LockStore} from './LockStore';
import {MediaStore} from './MediaStore';
import {NoteStore} from './NoteStore';
import {OnlineStore} from './OnlineStore';
import {ReminderStore} from './ReminderStore';
import {SearchStore} from './SearchStore';
import {SettingsStore} from './SettingsStore';
import {SheetStore} from './SheetStore';
import {ToastStore} from './ToastStore';
import {TodayStore} from './TodayStore';
import {TrashStore} from './TrashStore';
import {BaseModel} from './models/BaseModel';

const LIBRARY_ID_KEY = 'libraryId';
const INITIAL_LIBRARY_ID = 'initial';

const RootStore = BaseModel.named('RootStore')
  .props({
    app: types.optional(AppStore, {}),
    backup: types.optional(BackupStore, {}),
    calendar: types.optional(CalendarStore, {}),
    capture: types.optional(CaptureStore, {}),
    edition: types.optional(EditionStore, {}),
    editor: types.optional(EditorStore, {}),
    folder_notes: types.optional(FolderNotesStore, {}),
    folders: types.optional(FolderStore, {}),
    library: types.optional(LibraryStore, {}),
    locks: types.optional(LockStore, {}),
    media: types.optional(MediaStore, {}),
    notes: types.optional(NoteStore, {}),
    online: types.optional(OnlineStore, {}),
    reminders: types.optional(ReminderStore, {}),
    search: types.optional(SearchStore, {}),
    settings: types.optional(SettingsStore, {}),
    sheets: types.optional(SheetStore, {}),
    toasts: types.optional(ToastStore, {}),
    today: types.optional(TodayStore, {}),
    trash: types.optional(TrashStore, {}),
  })
  .volatile(() => ({is_ready: false, startup_error: null}))
  .actions(self => ({
    async readLibraryId() {
      const libraryId = await self.services.settings.getItem(LIBRARY_ID_KEY);
      return libraryId ?? INITIAL_LIBRARY_ID;
    },

    /** Opens the current library. Runs again after a failure or a switch. */
    start: flow(function* () {
      self.is_ready = false;
      self.startup_error = null;
      try {
        const [libraryId] = yield Promise.all([
          self.readLibraryId(),
          self.settings.load(),
          self.edition.load(),
        ]);
        yield self.library.open(libraryId);
        yield Promise.all([self.locks.load(), self.folders.reload()]);
      } catch (error) {
        self.startup_error = error;
        return;
      }
      self.folders.subscribe();
      self.is_ready = true;
      // The first screen does not wait for these.
      yield Promise.all(
        [
          self.trash.load(),
          self.backup.load(),
          self.reminders.load(),
          self.online.load(),
        ].map(self.toasts.reportFailure),
      );
    }),

    /** Makes another library the current one, with a single atomic write. */
    switchLibrary: flow(function* (libraryId) {
      yield self.services.settings.setItem(LIBRARY_ID_KEY, libraryId);
      self.sheets.removeAll();
      self.toasts.dismiss();
      yield self.start();
    }),
  }));

export function createRootStore(services) {
  return RootStore.create({}, services);
}
