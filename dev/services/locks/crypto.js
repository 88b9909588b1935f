import {wrap} from 'comlink';
import once from 'lodash/once';

// Web Crypto has no scrypt, and a worker keeps it off the page's thread.
const getScrypt = once(() =>
  wrap(
    new Worker(new URL('./scrypt_worker.js', import.meta.url), {
      type: 'module',
    }),
  ),
);

async function runAesGcm(operation, key, nonce, bytes, additionalData) {
  const algorithm = {
    name: 'AES-GCM',
    iv: nonce,
    ...(additionalData && {additionalData}),
  };
  const cryptoKey = await crypto.subtle.importKey(
    'raw',
    key,
    algorithm,
    false,
    [operation],
  );
  return new Uint8Array(
    await crypto.subtle[operation](algorithm, cryptoKey, bytes),
  );
}

export const webCrypto = {
  getRandomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
  deriveKey: (password, salt, cost) => getScrypt()(password, salt, cost),
  computeSha256: async bytes =>
    new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
  isEqualInConstantTime: (a, b) =>
    a.length === b.length &&
    a.reduce((sum, byte, index) => sum + Math.abs(byte - b[index]), 0) === 0,
  encrypt: (...args) => runAesGcm('encrypt', ...args),
  decrypt: (...args) => runAesGcm('decrypt', ...args),
};
