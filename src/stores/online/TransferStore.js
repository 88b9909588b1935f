import {openPictureFiles} from '../../api/picture_files';
import {formatQueueFailure} from '../../api/request';
import {getNote} from '../../db/note_records';
import {getDisplayTitle} from '../../rules/note_preview';
import {UserError} from '../../rules/user_error';
import {createId} from '../../utils/ids';
import {BaseModel} from '../models/BaseModel';

// The user can act on these at once; any other failure queues the transfer.
const CORRECTABLE_CODES = [
  'invalid_request',
  'unknown_handle',
  'invalid_session',
];

/** Resolves to `{handle}`, with a `failure` if it could not be checked. */
async function checkRecipient(api, typedHandle) {
  try {
    return await api.lookUpUser(typedHandle);
  } catch (error) {
    if (CORRECTABLE_CODES.includes(error.code)) {
      throw error;
    }
    return {handle: typedHandle.trim(), failure: formatQueueFailure(error)};
  }
}

/** Sends notes to other users, through the outbox. */
export const TransferStore = BaseModel.named('TransferStore').actions(self => {
  const getPictureFiles = () =>
    openPictureFiles(self.services.files, self.root.library.directory);

  async function readNote(noteId) {
    const note = await getNote(self.db, noteId);
    if (!note) {
      throw new UserError(
        'This note is locked or deleted, so it was not sent.',
      );
    }
    return note;
  }

  function announceOutcome(entryId, handle, {isDelivered, failure}) {
    const {locks, toasts} = self.root;
    if (locks.is_app_locked) {
      return;
    }
    if (isDelivered) {
      toasts.show(`Sent to ${handle}`);
    } else if (failure) {
      toasts.show(
        `${failure}\nThe note is queued in Settings, under Transfer.`,
        {
          label: 'Retry',
          onPress: () => deliverTransfer(entryId, handle),
        },
      );
    }
  }

  function deliverTransfer(entryId, handle) {
    const {online, toasts} = self.root;
    toasts.reportFailure(
      online.outbox
        .deliverEntry(entryId)
        .then(outcome => announceOutcome(entryId, handle, outcome)),
    );
  }

  return {
    /** Resolves to the size in bytes, or rejects if the note cannot be sent. */
    async measureNote(noteId) {
      const {measurePayload} = await import('../../api/transfer_payload');
      return measurePayload(await readNote(noteId), getPictureFiles());
    },

    /** Resolves once a copy of the note is queued; a toast reports the rest. */
    async sendNote(noteId, typedHandle) {
      const {account, outbox} = self.root.online;
      const {buildPayload} = await import('../../api/transfer_payload');
      const note = await readNote(noteId);
      const payloadJson = await buildPayload(note, getPictureFiles());
      const {handle, failure} = await checkRecipient(account.api, typedHandle);
      const id = createId();
      await outbox.addEntry({
        id,
        kind: 'transfer',
        argument: handle,
        noteId,
        failure,
        title: getDisplayTitle(note),
        payloadJson,
      });
      if (failure) {
        announceOutcome(id, handle, {failure});
      } else {
        deliverTransfer(id, handle);
      }
    },
  };
});
