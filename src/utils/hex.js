import {Buffer} from 'buffer';

export function encodeHex(bytes) {
  return Buffer.from(bytes).toString('hex');
}
