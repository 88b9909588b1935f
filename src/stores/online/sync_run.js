import sumBy from 'lodash/sumBy';
import {buildSyncPayload} from '../../api/sync_payload';
import {deleteSyncAccount, setLastSyncResult} from '../../db/sync_accounts';
import {
  getPickedNote,
  linkNewNotes,
  listDueNoteIds,
  markMissingDocuments,
  markUnsentNotes,
  saveSyncOutcomes,
} from '../../db/sync_links';
import {BYTES_PER_MEGABYTE} from '../../rules/limits';
import {SYNC_TARGET_LABELS} from '../../rules/sync_targets';
import {getUserMessage, UserError} from '../../rules/user_error';

// A batch must upload and sync within the request timeout.
const MAX_BATCH_NOTES = 5;
const MAX_BATCH_LENGTH = BYTES_PER_MEGABYTE / 2;

// This many consecutive failures indicate an account error.
const MAX_CONSECUTIVE_FAILURES = 15;

/** One run of Cloud Sync. It reads notes and never writes one. */
export class SyncRun {
  #options;
  #counts = {synced: 0, conflict: 0, error: 0};
  #unsentIds = new Set();
  #dueCount = 0;
  #consecutiveFailureCount = 0;

  /** `options` is `{db, api, pictureFiles, account, scope, onProgress}`. */
  constructor(options) {
    this.#options = options;
  }

  async #loadDueNotes() {
    const {db, scope} = this.#options;
    this.#unsentIds = new Set(await listDueNoteIds(db, scope));
    this.#dueCount = this.#unsentIds.size;
  }

  /** Another phone can connect an account for which no folder was picked here. */
  async #assertSameAccount() {
    const {db, api, account} = this.#options;
    const status = await api.getSyncStatus(account.target);
    if (status.account?.id !== account.accountId) {
      await deleteSyncAccount(db, account.target);
      throw new UserError(
        `${SYNC_TARGET_LABELS[account.target]} was disconnected. Connect it again.`,
      );
    }
  }

  async #findMissingDocuments() {
    const {db, api, scope} = this.#options;
    const remoteIds = [];
    let page = {};
    do {
      page = await api.listRemoteIds(scope.target, page.nextCursor);
      remoteIds.push(...page.remoteIds);
    } while (page.nextCursor);
    await markMissingDocuments(db, scope.target, remoteIds);
    await this.#loadDueNotes();
  }

  async #saveOutcomes(outcomes) {
    const {db, scope, onProgress} = this.#options;
    await saveSyncOutcomes(db, scope.target, outcomes);
    for (const {noteId, state} of outcomes) {
      this.#unsentIds.delete(noteId);
      this.#counts[state] += 1;
    }
    onProgress(1 - this.#unsentIds.size / this.#dueCount);
  }

  #saveFailure(noteIds, error) {
    const failure = getUserMessage(error);
    return this.#saveOutcomes(
      noteIds.map(noteId => ({noteId, state: 'error', failure})),
    );
  }

  /** Returns null for a note that cannot be sent, or has left the scope. */
  async #readItem(noteId) {
    const {db, pictureFiles, scope} = this.#options;
    const note = await getPickedNote(db, scope.target, noteId);
    if (!note) {
      this.#unsentIds.delete(noteId);
      return null;
    }
    try {
      return {
        payload: await buildSyncPayload(note, pictureFiles),
        updatedAt: note.updatedAt,
      };
    } catch (error) {
      await this.#saveFailure([noteId], error);
      return null;
    }
  }

  async #sendBatch(items) {
    const {api, account} = this.#options;
    const notes = items.map(item => item.payload);
    const {results} = await api
      .syncNotes(account.target, {replicaId: account.replicaId, notes})
      .catch(async error => {
        await this.#saveFailure(
          notes.map(note => note.id),
          error,
        );
        throw error;
      });
    await this.#saveOutcomes(
      results.map(({error, ...result}, index) =>
        error
          ? {...result, failure: error.message}
          : {...result, syncedUpdatedAt: items[index].updatedAt},
      ),
    );
    this.#consecutiveFailureCount = results.every(({error}) => error)
      ? this.#consecutiveFailureCount + results.length
      : 0;
    if (this.#consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) {
      throw new UserError(results[0].error.message);
    }
  }

  /** Reads just before each request, so that a lock takes effect at once. */
  async #readBatch() {
    const items = [];
    for (const noteId of this.#unsentIds) {
      const item = await this.#readItem(noteId);
      if (item) {
        items.push(item);
      }
      const length = sumBy(items, ({payload}) => payload.html.length);
      if (length > MAX_BATCH_LENGTH || items.length > MAX_BATCH_NOTES) {
        return items.length === 1 ? items : items.slice(0, -1);
      }
    }
    return items;
  }

  async #sendDueNotes() {
    let items = await this.#readBatch();
    while (items.length > 0) {
      await this.#sendBatch(items);
      items = await this.#readBatch();
    }
  }

  /** Rejects if the run aborts. A note with its own error stays due. */
  async execute() {
    const {db, scope} = this.#options;
    await linkNewNotes(db, scope);
    await this.#loadDueNotes();
    let isComplete = false;
    try {
      await this.#assertSameAccount();
      // Changed notes are sent even if the listing fails.
      const listingError = await this.#findMissingDocuments().catch(
        error => error,
      );
      await this.#sendDueNotes();
      if (listingError) {
        throw listingError;
      }
      isComplete = true;
    } catch (error) {
      await markUnsentNotes(
        db,
        scope.target,
        [...this.#unsentIds],
        getUserMessage(error),
      );
      this.#counts.error += this.#unsentIds.size;
      throw error;
    } finally {
      await setLastSyncResult(db, scope.target, {
        finishedAt: Date.now(),
        counts: this.#counts,
        isComplete,
      });
    }
  }
}
