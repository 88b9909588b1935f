import union from 'lodash/union';
import {flow} from 'mobx-state-tree';
import {loadBackupModule} from '../../backup/load_backup_module';
import {addReaction} from '../add_reaction';
import {BaseModel} from './BaseModel';

const WAKE_LOCK_TAG = 'wifi-share';

/** Serves one archive while its screen is open and the app is in front. */
export const WifiShare = BaseModel.named('WifiShare')
  .volatile(() => ({
    is_screen_open: false,
    server: null,
    archive: null,
    downloaded_names: [],
    is_attempt_limit_reached: false,
  }))
  .views(self => ({
    get can_serve() {
      return self.is_screen_open && self.root.app.is_foreground;
    },
  }))
  .actions(self => ({
    afterAttach() {
      addReaction(self, () => self.can_serve, self.stop);
    },

    setScreenOpen(isOpen) {
      self.is_screen_open = isOpen;
    },

    async assertOnWifi() {
      const {getShareHost} = await loadBackupModule();
      await getShareHost(self.services.tcp);
    },

    /** Takes ownership of `archive`, and deletes it when sharing stops. */
    start: flow(function* (archive) {
      try {
        const {startShareServer} = yield loadBackupModule();
        self.server = yield startShareServer(self.services, {
          parts: archive.parts,
          onDownloaded: part => self.recordDownload(archive, part),
          onAttemptLimit: self.stopAtAttemptLimit,
        });
        self.downloaded_names = [];
        self.is_attempt_limit_reached = false;
        self.services.wakeLock.acquire(WAKE_LOCK_TAG);
      } finally {
        self.archive = archive;
        if (!self.server || !self.can_serve) {
          yield self.stop();
        }
      }
    }),

    recordDownload(archive, part) {
      const {backup, toasts} = self.root;
      self.downloaded_names = union(self.downloaded_names, [part.name]);
      if (self.downloaded_names.length === archive.parts.length) {
        toasts.reportFailure(backup.recordBackup(archive));
      }
    },

    stopAtAttemptLimit() {
      self.is_attempt_limit_reached = true;
      self.stop();
    },

    async stop() {
      const {archive, root, server} = self;
      self.server = null;
      self.archive = null;
      if (server) {
        server.stop();
        self.services.wakeLock.release(WAKE_LOCK_TAG);
      }
      if (archive) {
        await root.toasts.reportFailure(root.backup.discardArchive(archive));
      }
    },
  }));
