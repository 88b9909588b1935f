// Routes that read and edit a stand-in's documents and set its faults.
import express from 'express';
import {renderAccountPage, renderIndexPage} from './pages.mjs';

export function createAdminRouter(serviceName, accounts) {
  const router = express.Router();
  const getAccountUrl = (request, name = request.params.name) =>
    `${request.baseUrl}/accounts/${encodeURIComponent(name)}`;

  function addAction(path, applyAction) {
    router.post(
      `/accounts/:name${path}`,
      express.json({limit: '50mb'}),
      express.urlencoded({limit: '50mb'}),
      (request, response) => {
        const account = accounts.getByName(request.params.name);
        const document = account.documents.get(request.params.id);
        applyAction({account, document, body: request.body});
        response.redirect(303, getAccountUrl(request));
      },
    );
  }

  router.get('/', (request, response) => {
    const accountLinks = accounts
      .listNames()
      .map(name => ({name, url: getAccountUrl(request, name)}));
    response.send(renderIndexPage(serviceName, accountLinks));
  });

  router.get('/accounts/:name', (request, response) => {
    const account = accounts.getByName(request.params.name);
    const documents = [...account.documents.values()].filter(
      document => !document.isFolder,
    );
    response.format({
      html: () =>
        response.send(
          renderAccountPage(getAccountUrl(request), account, documents),
        ),
      json: () => response.json({...account, documents}),
    });
  });

  addAction('/fault', ({account, body}) =>
    Object.assign(account, {fault: body}),
  );
  addAction('/revoke', ({account}) => account.revokeTokens());
  // Drive's modifiedTime can lag by minutes, so an edit here does not set it.
  addAction('/documents/:id', ({account, document, body}) =>
    account.updateDocument(document, {...body, updatedAt: document.updatedAt}),
  );
  addAction('/documents/:id/trash', ({account, document}) =>
    account.updateDocument(document, {isTrashed: true}),
  );
  addAction('/documents/:id/purge', ({account, document}) =>
    account.documents.delete(document.id),
  );
  return router;
}
