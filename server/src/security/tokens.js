import {createHash, randomBytes} from 'node:crypto';

export function createToken() {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(text) {
  return createHash('sha256').update(text).digest('hex');
}
