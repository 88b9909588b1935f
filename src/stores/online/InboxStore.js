import differenceBy from 'lodash/differenceBy';
import without from 'lodash/without';
import {flow} from 'mobx-state-tree';
import {insertOutboxEntry, insertReceivedNote} from '../../db/outbox';
import {copyNoteRecord} from '../../rules/note_copies';
import {LiveQuery} from '../models/LiveQuery';

const NO_ROWS = [];

/** Writes the pictures of a payload, and returns its note with new ids. */
async function unpackPayload({library, services}, payloadJson) {
  const {parsePayload} = await import('../../api/transfer_payload');
  const {note, images} = parsePayload(payloadJson);
  const localUris = new Map();
  for (const {fileUri, extension, bytes} of images) {
    const localUri = await library.allocateFileUri(extension);
    await services.files.writeBytes(library.getFilePath(localUri), bytes);
    localUris.set(fileUri, localUri);
  }
  const attachments = note.attachments.map(attachment => ({
    ...attachment,
    fileUri: localUris.get(attachment.fileUri),
    thumbnailUri: localUris.get(attachment.thumbnailUri),
  }));
  return copyNoteRecord({...note, attachments});
}

/**
 * The pending transfers on the server. It is reloaded on demand and never
 * subscribed to, because local writes do not change it.
 */
export const InboxStore = LiveQuery.named('InboxStore')
  .volatile(() => ({count: 0, busy_ids: []}))
  .views(self => ({
    get rows() {
      return self.result?.rows ?? NO_ROWS;
    },
    isBusy(transferId) {
      return self.busy_ids.includes(transferId);
    },
  }))
  .actions(self => {
    /** Leaves out the transfers whose new status has yet to reach the server. */
    async function fetchPage(cursor) {
      const {account, outbox} = self.root.online;
      const {api} = account;
      const queuedEntries = await outbox.fetchResult();
      const {transfers, nextCursor, totalCount} = await api.listInbox(cursor);
      const rows = differenceBy(transfers, queuedEntries, 'id');
      return {
        rows,
        nextCursor,
        count: totalCount - (transfers.length - rows.length),
      };
    }

    return {
      fetchResult: () => fetchPage(),

      setResult({count, ...result}) {
        self.result = result;
        self.count = count;
      },

      reset() {
        self.clearResult();
        self.count = 0;
        self.error = null;
      },

      async loadNextPage() {
        const {result} = self;
        if (result?.nextCursor && !self.is_fetching) {
          await self.runRequest(async () => {
            const page = await fetchPage(result.nextCursor);
            return {...page, rows: [...result.rows, ...page.rows]};
          });
        }
      },

      /** Also supersedes a request in progress, which may still list the row. */
      removeRow(transferId) {
        const {count, result, rows} = self;
        return self.runRequest(async () => ({
          ...result,
          rows: rows.filter(({id}) => id !== transferId),
          count: Math.max(0, count - 1),
        }));
      },

      /** `queueStatus(entry)` must store the outbox entry that it is given. */
      resolveTransfer: flow(function* (transferId, status, queueStatus) {
        const {online, toasts} = self.root;
        if (self.isBusy(transferId)) {
          return false;
        }
        self.busy_ids = [...self.busy_ids, transferId];
        const isResolved = yield toasts.reportFailure(
          queueStatus({
            id: transferId,
            userId: online.account.user_id,
            kind: 'status',
            argument: status,
          }),
        );
        if (isResolved) {
          yield self.removeRow(transferId);
          toasts.reportFailure(online.outbox.deliverEntry(transferId));
        }
        self.busy_ids = without(self.busy_ids, transferId);
        return isResolved;
      }),

      /** Resolves to true once the note is stored; a toast reports a failure. */
      importTransfer(transferId, folderId) {
        const {db, root} = self;
        return self.resolveTransfer(transferId, 'imported', async entry => {
          const {payloadJson} =
            await root.online.account.api.getTransfer(transferId);
          const record = await unpackPayload(root, payloadJson);
          await root.folders.ensureFolder(folderId);
          await insertReceivedNote(db, {...record, folderId}, entry);
        });
      },

      discardTransfer(transferId) {
        return self.resolveTransfer(transferId, 'discarded', entry =>
          insertOutboxEntry(self.db, entry),
        );
      },
    };
  });
