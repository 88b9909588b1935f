import {types} from 'mobx-state-tree';
import {addReaction} from './add_reaction';
import {BaseModel} from './models/BaseModel';
import {AccountStore} from './online/AccountStore';
import {InboxStore} from './online/InboxStore';
import {OutboxStore} from './online/OutboxStore';
import {SyncStore} from './online/SyncStore';
import {TransferStore} from './online/TransferStore';

/** Everything that uses the server. While signed out, it makes no request. */
export const OnlineStore = BaseModel.named('OnlineStore')
  .props({
    account: types.optional(AccountStore, {}),
    inbox: types.optional(InboxStore, {}),
    outbox: types.optional(OutboxStore, {}),
    sync: types.optional(SyncStore, {}),
    transfers: types.optional(TransferStore, {}),
  })
  .views(self => ({
    get is_app_in_use() {
      const {app, locks} = self.root;
      return app.is_foreground && !locks.is_app_locked;
    },
  }))
  .actions(self => ({
    afterAttach() {
      addReaction(
        self,
        () => self.is_app_in_use,
        () => self.root.toasts.reportFailure(self.refresh()),
      );
    },

    async load() {
      await self.account.load();
      await self.refresh();
    },

    /** Retries the queue and updates the Inbox. A queued sync needs the app unlocked. */
    async refresh() {
      if (
        self.root.is_ready &&
        self.is_app_in_use &&
        self.account.is_signed_in
      ) {
        await Promise.all([self.outbox.deliverAll(), self.inbox.reload()]);
      }
    },
  }));
