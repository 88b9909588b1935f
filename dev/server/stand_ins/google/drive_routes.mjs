import express from 'express';
import {serveCall} from '../faults.mjs';
import {
  copyFile,
  createDriveError,
  createFile,
  exportFile,
  getFile,
  listFiles,
  updateFile,
  updateMetadata,
} from './drive_files.mjs';

const FAULT_REPLIES = {
  rate_limit: createDriveError(403, 'userRateLimitExceeded'),
  storage_full: createDriveError(403, 'storageQuotaExceeded'),
};

/** Returns the JSON `metadata` of a request and, for an upload, its `content`. */
function parseRequestBody(request) {
  if (!request.is('multipart/related')) {
    return {metadata: request.body};
  }
  const [, boundary] = request.get('Content-Type').split('boundary=');
  const [json, content] = request.body
    .split(`--${boundary}`)
    .slice(1, -1)
    .map(part => part.slice(part.indexOf('\r\n\r\n')).trim());
  return {metadata: JSON.parse(json), content};
}

function getAbout({account}) {
  return {
    body: {user: {permissionId: account.name, emailAddress: account.name}},
  };
}

export function createDriveRouter(accounts) {
  const createRoute = handler => async (request, response) => {
    const token = request.get('Authorization')?.replace('Bearer ', '');
    const account = accounts.getByToken('access', token);
    if (!account) {
      response.status(401).json(createDriveError(401, 'authError').body);
      return;
    }
    const {params, query, method} = request;
    const {metadata, content} = parseRequestBody(request);
    const document = account.documents.get(params.id);
    const call = {document, title: metadata?.name, isWrite: method !== 'GET'};
    await serveCall(response, account, call, faultKind => {
      if (params.id && !document) {
        return createDriveError(404, 'notFound');
      }
      return (
        FAULT_REPLIES[faultKind] ??
        handler({account, document, query, metadata, content})
      );
    });
  };

  return express
    .Router()
    .use(
      express.json(),
      express.text({type: 'multipart/related', limit: '50mb'}),
    )
    .get('/drive/v3/about', createRoute(getAbout))
    .get('/drive/v3/files', createRoute(listFiles))
    .post('{/upload}/drive/v3/files', createRoute(createFile))
    .get('/drive/v3/files/:id', createRoute(getFile))
    .patch('/upload/drive/v3/files/:id', createRoute(updateFile))
    .patch('/drive/v3/files/:id', createRoute(updateMetadata))
    .get('/drive/v3/files/:id/export', createRoute(exportFile))
    .post('/drive/v3/files/:id/copy', createRoute(copyFile));
}
