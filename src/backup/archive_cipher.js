import {Buffer} from 'buffer';
import {normalizePassword} from '../rules/backup_password';
import {UserError} from '../rules/user_error';
import {encodeHex} from '../utils/hex';
import {ARCHIVE_MESSAGES} from './archive_messages';

// Fixed by the format version, so that an archive cannot demand more memory.
const SCRYPT_COST = {N: 32768, r: 8, p: 3};
const SALT_BYTES = 16;
const NONCE_BYTES = 12;
const KEY_CHECK_PATH = 'keyCheck';

const NO_CIPHER = {
  encryption: null,
  encrypt: (path, bytes) => bytes,
  decrypt: (path, bytes) => bytes,
};

export async function computeChecksum(crypto, bytes) {
  return encodeHex(await crypto.computeSha256(bytes));
}

/** An entry's path is its associated data, so entries cannot be swapped. */
async function deriveCipher(crypto, password, saltHex) {
  const key = await crypto.deriveKey(
    Buffer.from(normalizePassword(password)),
    Buffer.from(saltHex, 'hex'),
    SCRYPT_COST,
  );
  return {
    async encrypt(path, bytes) {
      const nonce = crypto.getRandomBytes(NONCE_BYTES);
      const ciphertext = await crypto.encrypt(
        key,
        nonce,
        bytes,
        Buffer.from(path),
      );
      return Buffer.concat([nonce, ciphertext]);
    },
    /** Resolves to null if authentication fails. */
    decrypt(path, bytes) {
      const nonce = bytes.subarray(0, NONCE_BYTES);
      return crypto
        .decrypt(key, nonce, bytes.subarray(NONCE_BYTES), Buffer.from(path))
        .catch(() => null);
    },
  };
}

/** Returns the cipher of a new archive; `encryption` is for its manifests. */
export async function createCipher(crypto, password) {
  if (!password) {
    return NO_CIPHER;
  }
  const salt = encodeHex(crypto.getRandomBytes(SALT_BYTES));
  const cipher = await deriveCipher(crypto, password, salt);
  const keyCheck = await cipher.encrypt(
    KEY_CHECK_PATH,
    Buffer.from(salt, 'hex'),
  );
  return {...cipher, encryption: {salt, keyCheck: encodeHex(keyCheck)}};
}

/** Returns the cipher for a manifest's `encryption`, which can be null. */
export async function openCipher(crypto, {encryption}, password) {
  if (!encryption) {
    return NO_CIPHER;
  }
  const cipher = await deriveCipher(crypto, password, encryption.salt);
  const keyCheck = Buffer.from(encryption.keyCheck, 'hex');
  if (!(await cipher.decrypt(KEY_CHECK_PATH, keyCheck))) {
    throw new UserError(ARCHIVE_MESSAGES.wrongPassword);
  }
  return cipher;
}
