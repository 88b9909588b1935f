import {randomUUID} from 'node:crypto';
import {createSession} from '../../../server/src/accounts/sessions.js';
import {insertUser} from '../../../server/src/accounts/users.js';
import {createHandle} from './credentials.mjs';

/** Each method resolves to `{status, headers, body}`. */
export function createClient({apiUrl}, token) {
  async function sendRequest(method, path, body) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && {Authorization: `Bearer ${token}`}),
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const {status, headers} = response;
    return {
      status,
      headers,
      body: status === 204 ? null : await response.json(),
    };
  }
  return {
    get: path => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}

/** Returns the client of a new user, without the cost of hashing a password. */
export async function createUser(server) {
  const user = await insertUser(server.pool, createHandle(), 'unused');
  const token = await createSession(server.pool, user.id);
  return {...user, token, ...createClient(server, token)};
}

export function buildTransfer(recipient, fields) {
  return {
    idempotencyKey: randomUUID(),
    toUser: recipient.handle,
    title: 'Trip',
    payloadJson: '{"text":"Pack the tent"}',
    ...fields,
  };
}
