import pRetry from 'p-retry';
import {CloudError} from '../cloud_error.js';

const BACKOFF_OPTIONS = {retries: 2, minTimeout: 400, randomize: true};

// Drive uses status 403 for most of these, so only the reason tells them apart.
const CODES_BY_REASON = {
  invalid_grant: 'revoked',
  insufficientPermissions: 'revoked',
  dailyLimitExceeded: 'rate_limited',
  rateLimitExceeded: 'rate_limited',
  userRateLimitExceeded: 'rate_limited',
  storageQuotaExceeded: 'storage_full',
  exportSizeLimitExceeded: 'too_large',
};

const CODES_BY_STATUS = {
  400: 'rejected',
  401: 'revoked',
  403: 'rejected',
  413: 'too_large',
  429: 'rate_limited',
};

function toCloudError({name, code, response}) {
  if (!response) {
    return new CloudError('unavailable', `no response (${code ?? name})`);
  }
  // `error` is a string from the OAuth endpoints and an object from Drive.
  const error = response.data?.error;
  const reason = typeof error === 'string' ? error : error?.errors?.[0]?.reason;
  return new CloudError(
    CODES_BY_REASON[reason] ??
      CODES_BY_STATUS[response.status] ??
      'unavailable',
    `status ${response.status}, reason ${reason}`,
  );
}

/**
 * Runs `sendRequest` and rejects only with a CloudError. Only a rate-limited
 * request is retried, since any other failure may have applied the write.
 */
export function callGoogle(sendRequest) {
  return pRetry(
    () => sendRequest().catch(error => Promise.reject(toCloudError(error))),
    {
      ...BACKOFF_OPTIONS,
      shouldRetry: ({error}) => error.code === 'rate_limited',
    },
  );
}
