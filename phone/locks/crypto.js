const CIPHER_NAME = 'aes-256-gcm';
const KEY_LENGTH = 32;
const TAG_LENGTH = 16;

function concatBytes(chunks) {
  const bytes = new Uint8Array(
    chunks.reduce((length, chunk) => length + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** `getModule` returns an implementation of the node:crypto API. */
export function createCrypto(getModule) {
  return {
    getRandomBytes: length => new Uint8Array(getModule().randomBytes(length)),

    deriveKey(password, salt, {N, r, p}) {
      // scrypt needs slightly more than 128 * N * r bytes.
      const options = {N, r, p, maxmem: 256 * N * r};
      return new Promise((resolve, reject) =>
        getModule().scrypt(password, salt, KEY_LENGTH, options, (error, key) =>
          error ? reject(error) : resolve(new Uint8Array(key)),
        ),
      );
    },

    computeSha256: async bytes =>
      new Uint8Array(getModule().createHash('sha256').update(bytes).digest()),

    isEqualInConstantTime: (a, b) =>
      a.length === b.length && getModule().timingSafeEqual(a, b),

    async encrypt(key, nonce, plaintext, associatedData) {
      const cipher = getModule().createCipheriv(CIPHER_NAME, key, nonce);
      if (associatedData) {
        cipher.setAAD(associatedData);
      }
      return concatBytes([
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },

    async decrypt(key, nonce, ciphertext, associatedData) {
      const decipher = getModule().createDecipheriv(CIPHER_NAME, key, nonce, {
        authTagLength: TAG_LENGTH,
      });
      if (associatedData) {
        decipher.setAAD(associatedData);
      }
      decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
      return concatBytes([
        decipher.update(ciphertext.subarray(0, -TAG_LENGTH)),
        decipher.final(),
      ]);
    },
  };
}
