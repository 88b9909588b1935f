// A hash is "scrypt$N$r$p$nonce$digest". The scrypt salt is the library's salt
// followed by the hash's own nonce, so equal passcodes have different hashes.
import {Buffer} from 'buffer';
import {encodeHex} from '../utils/hex';
import {createId} from '../utils/ids';
import {getMetadata} from './metadata';

const SALT_KEY = 'passcodeSalt';
const RANDOM_BYTE_COUNT = 16;
const SCRYPT_COST = {N: 16384, r: 8, p: 1};
const HASH_PATTERN = /^scrypt\$(\d+)\$(\d+)\$(\d+)\$(\w{32})\$(\w{64})$/;

function createRandomHex(services) {
  return encodeHex(services.crypto.getRandomBytes(RANDOM_BYTE_COUNT));
}

async function createSaltRecord(services, db) {
  const record = {
    secretName: `${SALT_KEY}.${createId()}`,
    fallbackSalt: createRandomHex(services),
  };
  // Of two concurrent calls, the first one's salt is kept.
  await db.query('INSERT OR IGNORE INTO metadata VALUES (?, ?)', [
    SALT_KEY,
    JSON.stringify(record),
  ]);
  return getMetadata(db, SALT_KEY);
}

/** An empty or failing keychain must not make a known passcode stop working. */
async function getSalt(services, db) {
  const {secretName, fallbackSalt} =
    (await getMetadata(db, SALT_KEY)) ?? (await createSaltRecord(services, db));
  const salt = await services.keychain.getSecret(secretName).catch(() => null);
  if (salt === null) {
    await services.keychain.setSecret(secretName, fallbackSalt).catch(() => {});
  }
  return salt ?? fallbackSalt;
}

/** Call before deleting the library of `db`; the keychain would outlive it. */
export async function removeKeychainSalt(services, db) {
  const record = await getMetadata(db, SALT_KEY);
  if (record) {
    await services.keychain.removeSecret(record.secretName);
  }
}

async function deriveDigest(services, db, passcode, {nonce, cost}) {
  const encoder = new TextEncoder();
  return services.crypto.deriveKey(
    encoder.encode(passcode),
    encoder.encode((await getSalt(services, db)) + nonce),
    cost,
  );
}

function parseHash(hash) {
  const match = HASH_PATTERN.exec(hash);
  if (!match) {
    throw new Error(`hash does not match ${HASH_PATTERN}`);
  }
  const [, N, r, p, nonce, digest] = match;
  return {
    cost: {N: Number(N), r: Number(r), p: Number(p)},
    nonce,
    digest: Buffer.from(digest, 'hex'),
  };
}

/** Resolves to a hash that is valid only in the library of `db`. */
export async function hashPasscode(services, db, passcode) {
  const {N, r, p} = SCRYPT_COST;
  const nonce = createRandomHex(services);
  const digest = await deriveDigest(services, db, passcode, {
    nonce,
    cost: SCRYPT_COST,
  });
  return ['scrypt', N, r, p, nonce, encodeHex(digest)].join('$');
}

export async function matchesHash(services, db, passcode, hash) {
  const {digest, ...parameters} = parseHash(hash);
  return services.crypto.isEqualInConstantTime(
    await deriveDigest(services, db, passcode, parameters),
    digest,
  );
}
