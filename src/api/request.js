import {getUserMessage, UserError} from '../rules/user_error';

const TIMEOUT_MS = 10000;
export const NO_CONNECTION_MESSAGE = 'No connection';

/** A failed request. `code` is undefined unless the server gave a reason. */
class ApiError extends UserError {
  name = 'ApiError';

  constructor({code, message = NO_CONNECTION_MESSAGE, field} = {}) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

/** Returns the text for a queued action: the server's reason goes on line two. */
export function formatQueueFailure(error) {
  return error instanceof ApiError && error.code
    ? `${NO_CONNECTION_MESSAGE}\n${error.message}`
    : getUserMessage(error);
}

/** Resolves to the JSON body of the response, or rejects with a UserError. */
export async function sendRequest(backend, {method, path, body, token}) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await backend.fetch(path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && {Authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    // Parsing also rejects a captive portal's page, which has status 200.
    const result = response.status === 204 ? null : await response.json();
    if (!response.ok) {
      throw new ApiError(result.error);
    }
    return result;
  } catch (error) {
    throw error instanceof UserError ? error : new ApiError();
  } finally {
    clearTimeout(timer);
  }
}
