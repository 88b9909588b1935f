import {randomUUID} from 'node:crypto';

/** One user's documents at a stand-in. They are held in memory. */
class Account {
  documents = new Map();
  fault = {kind: 'none'};
  writeCount = 0;
  tokenVersion = 0;

  constructor(name) {
    this.name = name;
  }

  /** A token names its account, so it stays valid when the stand-in restarts. */
  createToken(kind) {
    const claims = [kind, this.tokenVersion, randomUUID(), this.name];
    return claims.map(encodeURIComponent).join(':');
  }

  revokeTokens() {
    this.tokenVersion += 1;
  }

  addDocument(fields) {
    const document = {id: randomUUID(), isTrashed: false, version: 0};
    this.documents.set(document.id, document);
    return this.updateDocument(document, fields);
  }

  updateDocument(document, changes) {
    return Object.assign(
      document,
      {updatedAt: Date.now(), version: document.version + 1},
      changes,
    );
  }
}

export class Accounts {
  #accountsByName = new Map();

  listNames() {
    return [...this.#accountsByName.keys()];
  }

  /** Every name is a valid account. */
  getByName(name) {
    if (!this.#accountsByName.has(name)) {
      this.#accountsByName.set(name, new Account(name));
    }
    return this.#accountsByName.get(name);
  }

  /** Returns null if `token` is revoked or is not of `expectedKind`. */
  getByToken(expectedKind, token) {
    const [kind, version, , name] = String(token)
      .split(':')
      .map(decodeURIComponent);
    const account = kind === expectedKind ? this.getByName(name) : null;
    return account?.tokenVersion === Number(version) ? account : null;
  }
}
