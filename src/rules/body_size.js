import {Buffer} from 'buffer';
import {MAX_BODY_BYTES} from './limits';
import {UserError} from './user_error';

export const BODY_TOO_LARGE_MESSAGE =
  'That is too much text. One note holds up to 1 MB.';

export function isBodyTooLarge(bodyHtml) {
  return (
    bodyHtml.length > MAX_BODY_BYTES ||
    Buffer.byteLength(bodyHtml) > MAX_BODY_BYTES
  );
}

export function assertBodySize(bodyHtml) {
  if (isBodyTooLarge(bodyHtml)) {
    throw new UserError(BODY_TOO_LARGE_MESSAGE);
  }
}
