const FOREIGN_KEY_VIOLATION = '23503';

/**
 * An error response. The app shows `message` to its user, beside the form field
 * that `field` names if there is one.
 */
export class HttpError extends Error {
  name = 'HttpError';

  constructor(status, code, message, {field, retryAfterSeconds} = {}) {
    super(message);
    Object.assign(this, {status, code, field, retryAfterSeconds});
  }
}

export function createTooLargeError() {
  return new HttpError(413, 'too_large', 'That is too large to send.');
}

export function createAccountDeletedError() {
  return new HttpError(
    409,
    'account_deleted',
    'That account has just been deleted.',
  );
}

export function formatRetryAdvice(seconds) {
  const minutes = Math.ceil(seconds / 60);
  return `Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`;
}

function toHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  // Every foreign key references users.
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return createAccountDeletedError();
  }
  // Express and its body parser set `status`. Their messages quote the input.
  if (error.status === 413) {
    return createTooLargeError();
  }
  if (error.status >= 400 && error.status < 500) {
    const message = 'The server could not read the request.';
    return new HttpError(error.status, 'invalid_request', message);
  }
  const message = 'The server has a problem. Try again later.';
  return new HttpError(500, 'internal_error', message);
}

export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const {status, code, message, field, retryAfterSeconds} = toHttpError(error);
  if (status >= 500) {
    // pino-http logs this property with the request.
    response.err = error;
  }
  if (retryAfterSeconds) {
    response.set('Retry-After', retryAfterSeconds);
  }
  response.status(status).json({error: {code, message, field}});
}
