import {flow, getParent, types} from 'mobx-state-tree';
import {openPictureFiles} from '../../api/picture_files';
import {
  deleteSyncAccount,
  getSyncAccount,
  saveSyncAccount,
  setFolderPicked,
} from '../../db/sync_accounts';
import {countSyncNotes, listSyncProblems} from '../../db/sync_links';
import {SYNC_TARGETS} from '../../rules/sync_targets';
import {BaseModel} from '../models/BaseModel';
import {LiveQuery} from '../models/LiveQuery';

const ConnectedAccount = LiveQuery.named('ConnectedAccount')
  .views(self => ({
    get parameters() {
      return [self.root.online.account.user_id, self.root.settings.syncTarget];
    },
  }))
  .actions(self => ({
    async fetchResult() {
      return {account: await getSyncAccount(self.db, ...self.parameters)};
    },
  }));

const SyncOverview = LiveQuery.named('SyncOverview')
  .views(self => ({
    get parameters() {
      return getParent(self).scope;
    },
  }))
  .actions(self => ({
    async fetchResult() {
      const {db, parameters: scope} = self;
      return {
        ...(await countSyncNotes(db, scope)),
        problems: await listSyncProblems(db, scope),
      };
    },
  }));

/** Cloud Sync, to the one target that `settings.syncTarget` names. */
export const SyncStore = BaseModel.named('SyncStore')
  .props({
    connection: types.optional(ConnectedAccount, {}),
    overview: types.optional(SyncOverview, {}),
  })
  .volatile(() => ({
    progress: 0,
    connecting_target: null,
    unconfigured_targets: [],
  }))
  .views(self => ({
    get target() {
      return self.root.settings.syncTarget;
    },
    get account() {
      return self.connection.result?.account ?? null;
    },
    get scope() {
      return {
        target: self.target,
        maxNoteCount: self.root.edition.max_synced_notes,
      };
    },
    get picked_folders() {
      return self.root.folders.active.filter(({id}) =>
        self.account?.folderIds.includes(id),
      );
    },
    get entry_id() {
      return `sync-${self.target}`;
    },
    get is_running() {
      return self.root.online.outbox.isSending(self.entry_id);
    },
    /** Why the queued run failed. The outbox must be subscribed to. */
    get failure() {
      const {entries} = self.root.online.outbox;
      return entries.find(({id}) => id === self.entry_id)?.failure;
    },
  }))
  .actions(self => {
    const reportFailure = promise => self.root.toasts.reportFailure(promise);

    async function authorizeTarget(target) {
      const {db, root, services} = self;
      const {api, user_id: userId} = root.online.account;
      const {authorizationUrl} = await api.startAuthorization(target);
      const redirectUrl = await root.locks.runSystemPrompt(() =>
        services.authBrowser.authorize(authorizationUrl),
      );
      const grant =
        redirectUrl && Object.fromEntries(new URL(redirectUrl).searchParams);
      if (grant?.code) {
        const {account} = await api.finishAuthorization(target, grant);
        await saveSyncAccount(db, userId, target, account);
        await root.settings.update({syncTarget: target});
      }
    }

    async function removeTarget(target) {
      const {db, root} = self;
      await root.online.account.api.disconnectTarget(target);
      await deleteSyncAccount(db, target);
      await root.settings.update({syncTarget: 'none'});
    }

    return {
      /** A target whose status cannot be fetched stays on offer. */
      loadTargets: flow(function* () {
        const {api} = self.root.online.account;
        const outcomes = yield Promise.allSettled(
          SYNC_TARGETS.map(api.getSyncStatus),
        );
        self.unconfigured_targets = SYNC_TARGETS.filter(
          (target, index) => outcomes[index].value?.isConfigured === false,
        );
      }),

      connectTarget: flow(function* (target) {
        self.connecting_target = target;
        yield reportFailure(authorizeTarget(target));
        self.connecting_target = null;
      }),

      disconnectTarget: () => reportFailure(removeTarget(self.target)),

      setFolderPicked(folderId, isPicked) {
        return reportFailure(
          setFolderPicked(self.db, self.target, folderId, isPicked),
        );
      },

      setProgress(fraction) {
        self.progress = fraction;
      },

      /** Queues a run first, so that an interrupted one resumes at launch. */
      async syncNow() {
        const {entry_id: id, target, root} = self;
        await root.online.outbox.addEntry({id, kind: 'sync', argument: target});
        const {failure} = await root.online.outbox.deliverEntry(id);
        await self.connection.reload();
        // Without an account there is no queue entry left to show the failure.
        if (failure && !self.account) {
          root.toasts.show(failure);
        }
      },

      /** Called by the outbox, which keeps the run queued if it rejects. */
      async runSync(target) {
        self.setProgress(0);
        const {db, root, scope, services} = self;
        const {api, user_id: userId} = root.online.account;
        const account = await getSyncAccount(db, userId, target);
        if (account) {
          const {SyncRun} = await import('./sync_run');
          await new SyncRun({
            db,
            api,
            account,
            scope: {...scope, target},
            pictureFiles: openPictureFiles(
              services.files,
              root.library.directory,
            ),
            onProgress: self.setProgress,
          }).execute();
        }
      },
    };
  });
