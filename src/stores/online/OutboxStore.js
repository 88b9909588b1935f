import without from 'lodash/without';
import {flow} from 'mobx-state-tree';
import {formatQueueFailure} from '../../api/request';
import {
  deleteOutboxEntry,
  getOutboxEntry,
  insertOutboxEntry,
  listOutbox,
  setOutboxFailure,
} from '../../db/outbox';
import {LiveQuery} from '../models/LiveQuery';

const NO_ENTRIES = [];

/** Each kind's request is idempotent, so it is safe to retry. */
const SENDERS = {
  transfer: ({account}, {id, argument, title, payloadJson}) =>
    account.api.sendTransfer({
      idempotencyKey: id,
      toUser: argument,
      title,
      payloadJson,
    }),

  async status({account}, {id, argument}) {
    try {
      await account.api.setTransferStatus(id, argument);
    } catch (error) {
      // The transfer is gone if its sender has deleted their account.
      if (error.code !== 'unknown_transfer') {
        throw error;
      }
    }
  },

  sync: ({sync}, {argument}) => sync.runSync(argument),
};

/** The signed-in user's queued server actions, which survive a restart. */
export const OutboxStore = LiveQuery.named('OutboxStore')
  .volatile(() => ({sending_ids: []}))
  .views(self => ({
    get parameters() {
      return {userId: self.root.online.account.user_id};
    },
    get entries() {
      return self.result ?? NO_ENTRIES;
    },
    isSending(entryId) {
      return self.sending_ids.includes(entryId);
    },
  }))
  .actions(self => {
    async function sendEntry(db, entry) {
      try {
        await SENDERS[entry.kind](self.root.online, entry);
      } catch (error) {
        const failure = formatQueueFailure(error);
        await setOutboxFailure(db, entry.id, failure);
        return {failure};
      }
      await deleteOutboxEntry(db, entry.id);
      return {isDelivered: true};
    }

    return {
      fetchResult() {
        return listOutbox(self.db, self.parameters.userId);
      },

      addEntry(entry) {
        return insertOutboxEntry(self.db, {
          ...entry,
          userId: self.parameters.userId,
        });
      },

      /**
       * Resolves to `{isDelivered}` or `{failure}`, and to `{}` if the entry is
       * cancelled or already being sent.
       */
      deliverEntry: flow(function* (entryId) {
        if (self.isSending(entryId)) {
          return {};
        }
        self.sending_ids = [...self.sending_ids, entryId];
        try {
          const {db, parameters} = self;
          const entry = yield getOutboxEntry(db, parameters.userId, entryId);
          return entry ? yield sendEntry(db, entry) : {};
        } finally {
          self.sending_ids = without(self.sending_ids, entryId);
        }
      }),

      /** One at a time, so that large payloads do not share the bandwidth. */
      async deliverAll() {
        for (const {id} of await self.fetchResult()) {
          await self.deliverEntry(id);
        }
      },

      cancelEntry(entryId) {
        return self.root.toasts.reportFailure(
          deleteOutboxEntry(self.db, entryId),
        );
      },
    };
  });
