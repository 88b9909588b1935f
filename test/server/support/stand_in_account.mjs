/** Controls one account of the Google or Evernote stand-in over HTTP. */
export function openStandInAccount(origin, target, name) {
  const accountUrl = `${origin}/stand-ins/${target}/accounts/${encodeURIComponent(name)}`;

  async function sendRequest(path = '', body) {
    const response = await fetch(accountUrl + path, {
      method: path ? 'POST' : 'GET',
      headers: {Accept: 'application/json', 'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    return response.json();
  }

  return {
    name,
    accountUrl,
    getState: () => sendRequest(),
    listDocuments: async () => (await sendRequest()).documents,
    editDocument: (id, changes) => sendRequest(`/documents/${id}`, changes),
    trashDocument: id => sendRequest(`/documents/${id}/trash`),
    purgeDocument: id => sendRequest(`/documents/${id}/purge`),
    setFault: fault => sendRequest('/fault', fault),
    revokeAccess: () => sendRequest('/revoke'),

    /** Submits the consent page, and resolves to the URL that opens the app. */
    async authorize(authorizationUrl, decision = 'allow') {
      const response = await fetch(authorizationUrl, {
        method: 'POST',
        body: new URLSearchParams({account: name, decision}),
      });
      return response.url;
    },
  };
}
