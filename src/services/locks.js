export const LOCK_SERVICES = {
  // All binary values are Uint8Arrays. getRandomBytes(length) and
  // isEqualInConstantTime(a, b) are synchronous; the others return promises.
  // deriveKey(password, salt, {N, r, p}) is scrypt with a 32-byte output, and
  // runs off the JavaScript thread.
  // encrypt(key, nonce, plaintext, associatedData?) is AES-256-GCM with a
  // 12-byte nonce, and appends the 16-byte tag. decrypt is its inverse, and
  // rejects if the tag does not match.
  crypto: [
    'getRandomBytes',
    'deriveKey',
    'computeSha256',
    'isEqualInConstantTime',
    'encrypt',
    'decrypt',
  ],

  // String values by name. getSecret(name) resolves to null for a missing one.
  keychain: ['getSecret', 'setSecret', 'removeSecret'],

  // getType() resolves to 'faceId', 'touchId', 'face', 'fingerprint' or null.
  // createKey(name, promptTitle) binds a key to the faces and fingerprints that
  // are enrolled now, and resolves to false if the user cancels.
  // authenticate(name, promptTitle) resolves to 'accepted', 'rejected', or
  // 'invalidated' if the enrollment has changed or the key is missing.
  biometrics: ['getType', 'createKey', 'authenticate', 'removeKey'],

  // isPromptBackground() synchronously returns whether AppState reports a
  // picker, the camera or a permission dialog as "background".
  appVisibility: ['setAppSwitcherCovered', 'isPromptBackground'],
};
