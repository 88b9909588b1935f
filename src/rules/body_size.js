import {MAX_BODY_BYTES} from './limits';
import {UserError} from './user_error';

const MAX_BYTES_PER_CODE_UNIT = 3;

export const BODY_TOO_LARGE_MESSAGE =
  'That is too much text. One note holds up to 1 MB.';

export function isBodyTooLarge(bodyHtml) {
  if (bodyHtml.length * MAX_BYTES_PER_CODE_UNIT <= MAX_BODY_BYTES) {
    return false;
  }
  return (
    bodyHtml.length > MAX_BODY_BYTES ||
    new TextEncoder().encode(bodyHtml).length > MAX_BODY_BYTES
  );
}

export function assertBodySize(bodyHtml) {
  if (isBodyTooLarge(bodyHtml)) {
    throw new UserError(BODY_TOO_LARGE_MESSAGE);
  }
}
