import {queryFirst} from '../db/pool.js';
import {decryptJson, encryptJson} from '../security/encryption.js';
import {computeSha256} from '../security/tokens.js';

const STATE_LIFETIME = '10 minutes';

/** The OAuth state and the credentials of one user at one target. */
export class ConnectionRepository {
  #pool;
  #encryptionKey;
  #rowKey;

  constructor({pool, encryptionKey, userId, target}) {
    this.#pool = pool;
    this.#encryptionKey = encryptionKey;
    this.#rowKey = [userId, target];
  }

  /** Binds the user's id as $1 and the target as $2. */
  #query(sql, parameters = []) {
    return queryFirst(this.#pool, sql, [...this.#rowKey, ...parameters]);
  }

  #encrypt(value) {
    return encryptJson(this.#encryptionKey, this.#rowKey.join(), value);
  }

  #decrypt(bytes) {
    return decryptJson(this.#encryptionKey, this.#rowKey.join(), bytes);
  }

  async saveState(state, secret) {
    await this.#query(
      `INSERT INTO oauth_states
         (user_id, target, state_hash, encrypted_secret, expires_at)
       VALUES ($1, $2, $3, $4, now() + $5)
       ON CONFLICT (user_id, target) DO UPDATE SET
         state_hash = $3, encrypted_secret = $4, expires_at = now() + $5`,
      [computeSha256(state), this.#encrypt(secret), STATE_LIFETIME],
    );
  }

  /** Returns the secret that was saved with `state` once, and otherwise null. */
  async consumeState(state) {
    const row = await this.#query(
      `DELETE FROM oauth_states
       WHERE user_id = $1 AND target = $2 AND state_hash = $3
         AND expires_at > now()
       RETURNING encrypted_secret`,
      [computeSha256(state)],
    );
    return row && this.#decrypt(row.encrypted_secret);
  }

  async saveConnection(account, credentials) {
    await this.#query(
      `INSERT INTO cloud_connections
         (user_id, target, account_id, account_name, encrypted_credentials)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (user_id, target) DO UPDATE SET
         account_id = $3, account_name = $4, encrypted_credentials = $5`,
      [account.id, account.name, this.#encrypt(credentials)],
    );
  }

  /** Does nothing if another account has been connected in the meantime. */
  async updateCredentials(accountId, credentials) {
    await this.#query(
      `UPDATE cloud_connections SET encrypted_credentials = $4
       WHERE user_id = $1 AND target = $2 AND account_id = $3`,
      [accountId, this.#encrypt(credentials)],
    );
  }

  /**
   * Returns `{account, credentials}`, or null if there is no connection or it
   * was encrypted with a previous key.
   */
  async getConnection() {
    const row = await this.#query(
      `SELECT account_id, account_name, encrypted_credentials
       FROM cloud_connections WHERE user_id = $1 AND target = $2`,
    );
    const credentials = row && this.#decrypt(row.encrypted_credentials);
    return (
      credentials && {
        account: {id: row.account_id, name: row.account_name},
        credentials,
      }
    );
  }

  async deleteConnection() {
    await this.#query(
      'DELETE FROM cloud_connections WHERE user_id = $1 AND target = $2',
    );
  }
}
