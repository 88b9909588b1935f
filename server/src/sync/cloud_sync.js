import pTimeout from 'p-timeout';
import {CloudError} from '../cloud/cloud_error.js';
import {HttpError} from '../http/errors.js';
import {createToken} from '../security/tokens.js';
import {ConnectionRepository} from './connection_repository.js';
import {acquireLink, releaseLink, updateLink} from './links.js';
import {syncNote} from './sync_note.js';

export const TARGET_NAMES = {google: 'Google Docs', evernote: 'Evernote'};

const LEASE_MARGIN_MS = 10000;

/** The sync operations of one user at one target, for one request. */
export class CloudSync {
  #options;
  #repository;
  #targetName;

  /** `options` are those of createSyncRouter, with `userId` and `target`. */
  constructor(options) {
    this.#options = options;
    this.#repository = new ConnectionRepository(options);
    this.#targetName = TARGET_NAMES[options.target];
  }

  get #provider() {
    const provider = this.#options.providers[this.#options.target];
    if (!provider) {
      const message = `${this.#targetName} is not set up on this server.`;
      throw new HttpError(409, 'not_configured', message);
    }
    return provider;
  }

  get #callbackUrl() {
    return `${this.#options.publicUrl}/sync/${this.#options.target}/callback`;
  }

  /** Settles before the app's own timeout; the work itself is not cancelled. */
  async #awaitRemote(promise) {
    const {logger, target, timeouts} = this.#options;
    try {
      return await pTimeout(promise, {
        milliseconds: timeouts.responseMs,
        message: new CloudError('timeout', `${timeouts.responseMs} ms elapsed`),
      });
    } catch (error) {
      logger.warn({err: error, target}, 'Cloud operation failed');
      const failure =
        error instanceof CloudError
          ? error
          : new CloudError('unavailable', error.name);
      throw new HttpError(
        502,
        failure.code,
        failure.getUserMessage(this.#targetName),
      );
    }
  }

  #createClient({account, credentials}) {
    return this.#provider.createClient({
      credentials,
      signal: AbortSignal.timeout(this.#options.timeouts.remoteMs),
      onCredentialsChange: newCredentials =>
        this.#repository
          .updateCredentials(account?.id, newCredentials)
          .catch(error => this.#options.logger.error(error)),
    });
  }

  async #openRemote() {
    const connection = await this.#repository.getConnection();
    if (!connection) {
      const message = `Connect ${this.#targetName} first.`;
      throw new HttpError(409, 'not_connected', message);
    }
    return this.#createClient(connection);
  }

  async #syncWithLease(remote, replicaId, note) {
    const {pool, userId, target, timeouts} = this.#options;
    const key = {userId, target, noteId: note.id};
    const leaseMs = timeouts.remoteMs + LEASE_MARGIN_MS;
    const storedLink = await acquireLink(pool, key, leaseMs);
    if (!storedLink) {
      throw new CloudError(
        'timeout',
        `note ${note.id} is leased by another run`,
      );
    }
    try {
      const storeLink = link => updateLink(pool, key, link);
      return await syncNote({remote, note, replicaId, storedLink, storeLink});
    } finally {
      await releaseLink(pool, key);
    }
  }

  async getStatus() {
    const connection = await this.#repository.getConnection();
    return {
      isConfigured: Boolean(this.#options.providers[this.#options.target]),
      account: connection?.account ?? null,
    };
  }

  async startAuthorization() {
    const state = createToken();
    const {authorizationUrl, secret} = await this.#awaitRemote(
      this.#provider.startAuthorization({
        callbackUrl: this.#callbackUrl,
        state,
      }),
    );
    await this.#repository.saveState(state, secret);
    return {authorizationUrl};
  }

  async finishAuthorization({state, code}) {
    const secret = await this.#repository.consumeState(state);
    if (!secret) {
      const message = 'That sign-in is no longer valid. Connect again.';
      throw new HttpError(400, 'invalid_state', message);
    }
    const credentials = await this.#awaitRemote(
      this.#provider.finishAuthorization({
        callbackUrl: this.#callbackUrl,
        code,
        secret,
      }),
    );
    const account = await this.#awaitRemote(
      this.#createClient({credentials}).getAccount(),
    );
    await this.#repository.saveConnection(account, credentials);
    return {account};
  }

  async disconnect() {
    const connection = await this.#repository.getConnection();
    await this.#repository.deleteConnection();
    if (connection && this.#options.providers[this.#options.target]) {
      // The credentials are deleted, so a failed revocation is only logged.
      await Promise.allSettled([
        this.#awaitRemote(this.#createClient(connection).revokeAccess()),
      ]);
    }
  }

  async listDocumentIds(cursor) {
    const remote = await this.#openRemote();
    return this.#awaitRemote(remote.listDocumentIds(cursor));
  }

  /** Returns one result for each note; a failure affects only its own note. */
  async syncNotes({replicaId, notes}) {
    const remote = await this.#openRemote();
    return Promise.all(
      notes.map(note =>
        this.#awaitRemote(this.#syncWithLease(remote, replicaId, note)).then(
          link => ({noteId: note.id, ...link}),
          ({code, message}) => ({
            noteId: note.id,
            state: 'error',
            error: {code, message},
          }),
        ),
      ),
    );
  }
}
