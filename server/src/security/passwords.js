import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';

const SCRYPT_COST = {N: 2 ** 14, r: 8, p: 5};
const SALT_BYTES = 16;
const KEY_BYTES = 32;

function deriveKey(password, salt, cost) {
  // Keyboards differ in how they compose accented characters.
  return promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, cost);
}

/** The result includes the cost, so that it can be raised for new hashes. */
export async function hashPassword(password) {
  const salt = randomBytes(SALT_BYTES).toString('base64');
  const key = await deriveKey(password, salt, SCRYPT_COST);
  const {N, r, p} = SCRYPT_COST;
  return ['scrypt', N, r, p, salt, key.toString('base64')].join('$');
}

export async function verifyPassword(password, passwordHash) {
  const [, N, r, p, salt, expectedKey] = passwordHash.split('$');
  const cost = {N: Number(N), r: Number(r), p: Number(p)};
  const key = await deriveKey(password, salt, cost);
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64'));
}
