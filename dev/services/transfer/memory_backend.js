// A backend service that needs no server. Any handle and password sign in, and
// every handle exists. A handler returns the body, or nothing for a 404.

const ACCOUNT = {id: 'in-memory', name: 'In-memory account'};

const NOT_FOUND = {
  error: {code: 'unknown_transfer', message: 'This note is no longer there.'},
};

function createAccountRoutes() {
  const signIn = ({body: {handle}}) => ({
    user: {id: handle, handle},
    token: handle,
  });
  return {
    'POST /users': signIn,
    'POST /session': signIn,
    'DELETE /session': () => ({}),
    'POST /users/me/delete': () => ({}),
    'GET /users/lookup': ({query}) => ({handle: query.get('handle')}),
  };
}

function createTransferRoutes() {
  const transfersById = new Map();
  const listReceived = handle =>
    [...transfersById.values()]
      .filter(({toUser}) => toUser === handle)
      .reverse();
  const listWaiting = handle =>
    listReceived(handle).filter(({status}) => status === 'sent');

  return {
    'POST /transfers': ({handle, body: {idempotencyKey: id, ...fields}}) => {
      if (!transfersById.has(id)) {
        transfersById.set(id, {
          ...fields,
          id,
          fromUser: handle,
          status: 'sent',
          createdAt: Date.now(),
          byteCount: new Blob([fields.payloadJson]).size,
        });
      }
      return {id, status: transfersById.get(id).status};
    },
    'GET /transfers/inbox': ({handle}) => {
      const transfers = listWaiting(handle).map(
        ({payloadJson, ...summary}) => summary,
      );
      return {transfers, nextCursor: null, totalCount: transfers.length};
    },
    'GET /transfers/:id': ({handle, parameter}) =>
      listWaiting(handle).find(({id}) => id === parameter),
    'POST /transfers/:id/status': ({handle, parameter, body}) => {
      const transfer = listReceived(handle).find(({id}) => id === parameter);
      if (transfer?.status === 'sent') {
        Object.assign(transfer, {status: body.status, payloadJson: null});
      }
      return transfer && {id: transfer.id, status: transfer.status};
    },
  };
}

function createSyncRoutes(getSyncState) {
  const remoteIds = new Set();

  function syncNote(note) {
    const state = getSyncState(note);
    if (state === 'error') {
      const error = {code: 'rejected', message: 'The note was refused.'};
      return {noteId: note.id, state, error};
    }
    const remoteId = `remote-${note.id}`;
    remoteIds.add(remoteId);
    return {noteId: note.id, state, remoteId, remoteUpdatedAt: Date.now()};
  }

  return {
    'GET /sync/:target/status': () => ({isConfigured: true, account: ACCOUNT}),
    'POST /sync/:target/connect': () => ({
      authorizationUrl: 'tuckleaf://sync?state=1&code=1',
    }),
    'POST /sync/:target/callback': () => ({account: ACCOUNT}),
    'POST /sync/:target/disconnect': () => ({}),
    'GET /sync/:target/documents': () => ({
      remoteIds: [...remoteIds],
      nextCursor: null,
    }),
    'POST /sync/:target/run': ({body}) => ({results: body.notes.map(syncNote)}),
  };
}

/** `getSyncState(note)` returns 'synced', 'conflict' or 'error'. */
export function createMemoryBackend(getSyncState = () => 'synced') {
  const routes = Object.entries({
    ...createAccountRoutes(),
    ...createTransferRoutes(),
    ...createSyncRoutes(getSyncState),
  }).map(([route, handler]) => ({
    pattern: new RegExp(`^${route.replace(/:\w+/, '([^/]+)')}$`),
    handler,
  }));

  return {
    async fetch(path, {method, headers, body = 'null'}) {
      const [pathname, search] = path.split('?');
      const requestLine = `${method} ${pathname}`;
      const route = routes.find(({pattern}) => pattern.test(requestLine));
      const result = route.handler({
        handle: headers.Authorization?.replace('Bearer ', ''),
        parameter: requestLine.match(route.pattern)[1],
        query: new URLSearchParams(search),
        body: JSON.parse(body),
      });
      return Response.json(result ?? NOT_FOUND, {status: result ? 200 : 404});
    },
  };
}
