import {formatRetryAdvice} from '../http/errors.js';

const USER_MESSAGES = {
  revoked: name => `${name} no longer lets Tuckleaf in. Connect again.`,
  rate_limited: (name, retryAfterSeconds) =>
    `${name} is limiting requests. ${formatRetryAdvice(retryAfterSeconds)}`,
  storage_full: name => `Your ${name} account has reached its limit.`,
  too_large: name => `This note is too large for ${name}.`,
  rejected: name => `${name} refused the request.`,
  timeout: name => `${name} is taking too long. Try again in a minute.`,
  unavailable: name => `${name} is not available. Try again later.`,
};

/**
 * A provider's failure. `code` is a key of USER_MESSAGES. It has no `cause`,
 * because the SDKs' errors contain tokens and note text.
 */
export class CloudError extends Error {
  name = 'CloudError';

  constructor(code, detail, retryAfterSeconds = 60) {
    super(`${code}: ${detail}`);
    Object.assign(this, {code, retryAfterSeconds});
  }

  getUserMessage(targetName) {
    return USER_MESSAGES[this.code](targetName, this.retryAfterSeconds);
  }
}
