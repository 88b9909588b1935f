import nodeCrypto from 'node:crypto';
import {createCrypto} from '../../../phone/locks/crypto';

const cryptoService = createCrypto(() => nodeCrypto);
const key = cryptoService.getRandomBytes(32);
const nonce = cryptoService.getRandomBytes(12);

const encodeText = text => Uint8Array.from(Buffer.from(text));

test('deriveKey is scrypt, also above the default memory limit', async () => {
  const cost = {N: 32768, r: 8, p: 1};
  const derivedKey = await cryptoService.deriveKey(
    encodeText('1234'),
    nonce,
    cost,
  );
  expect(Buffer.from(derivedKey)).toEqual(
    nodeCrypto.scryptSync('1234', nonce, 32, {...cost, maxmem: 2 ** 27}),
  );
});

test('isEqualInConstantTime is false for different lengths', () => {
  expect(cryptoService.isEqualInConstantTime(key, key.subarray(1))).toBe(false);
});

test.each(['', 'Dear diary'])(
  'decrypt reverses encrypt for "%s"',
  async text => {
    const ciphertext = await cryptoService.encrypt(
      key,
      nonce,
      encodeText(text),
    );
    expect(await cryptoService.decrypt(key, nonce, ciphertext)).toEqual(
      encodeText(text),
    );
  },
);

test('decrypt rejects different associated data', async () => {
  const plaintext = encodeText('Dear diary');
  const ciphertext = await cryptoService.encrypt(
    key,
    nonce,
    plaintext,
    encodeText('a'),
  );
  await expect(
    cryptoService.decrypt(key, nonce, ciphertext, encodeText('b')),
  ).rejects.toThrow('authenticate');
});
