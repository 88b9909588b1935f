import {sendRequest} from './request';

function buildQuery(name, value) {
  return value ? `?${new URLSearchParams({[name]: value})}` : '';
}

/** `onSessionEnd(error)` is awaited when the server no longer accepts `token`. */
export function createApiClient(backend, {token, onSessionEnd} = {}) {
  async function send(method, path, body) {
    try {
      return await sendRequest(backend, {method, path, body, token});
    } catch (error) {
      if (error.code === 'invalid_session') {
        await onSessionEnd(error);
      }
      throw error;
    }
  }

  const get = path => send('GET', path);
  const post = (path, body = {}) => send('POST', path, body);

  return {
    signUp: credentials => post('/users', credentials),
    signIn: credentials => post('/session', credentials),
    signOut: () => send('DELETE', '/session'),
    deleteAccount: password => post('/users/me/delete', {password}),
    lookUpUser: handle => get(`/users/lookup${buildQuery('handle', handle)}`),

    sendTransfer: transfer => post('/transfers', transfer),
    listInbox: cursor => get(`/transfers/inbox${buildQuery('cursor', cursor)}`),
    getTransfer: id => get(`/transfers/${id}`),
    setTransferStatus: (id, status) =>
      post(`/transfers/${id}/status`, {status}),

    getSyncStatus: target => get(`/sync/${target}/status`),
    startAuthorization: target => post(`/sync/${target}/connect`),
    finishAuthorization: (target, grant) =>
      post(`/sync/${target}/callback`, grant),
    disconnectTarget: target => post(`/sync/${target}/disconnect`),
    listRemoteIds: (target, cursor) =>
      get(`/sync/${target}/documents${buildQuery('cursor', cursor)}`),
    syncNotes: (target, batch) => post(`/sync/${target}/run`, batch),
  };
}
