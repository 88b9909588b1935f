// Drive v3's files resource. A handler returns `{status, type, body}`.
import {randomUUID} from 'node:crypto';
import {decodeHTML} from 'entities';

const FOLDER_TYPE = 'application/vnd.google-apps.folder';
const MAX_EXPORT_BYTES = 10 * 1024 * 1024;
// Drive may return fewer files than pageSize asks for.
const SHORT_PAGE_SIZE = 20;

export function createDriveError(status, reason) {
  return {
    status,
    body: {error: {code: status, message: reason, errors: [{reason}]}},
  };
}

function toFile({id, title, mimeType, updatedAt, isTrashed}) {
  const modifiedTime = new Date(updatedAt).toISOString();
  return {id, name: title, mimeType, modifiedTime, trashed: isTrashed};
}

function matchesQuery(document, query) {
  const [, key, value] =
    query.match(/appProperties has { key='(\w+)' and value='([^']*)' }/) ?? [];
  const [, mimeType] = query.match(/mimeType = '([^']*)'/) ?? [];
  return (
    (!key || document.appProperties[key] === value) &&
    (!mimeType || document.mimeType === mimeType) &&
    !(query.includes('trashed = false') && document.isTrashed)
  );
}

/** Like Google's, no two exports of a document are the same text. */
function exportHtml(content) {
  const nonce = randomUUID();
  const bodyHtml = content
    .replace(/^.*<body[^>]*>|<\/body>.*$/gs, '')
    .replace(/href="(http[^"]*)"/g, (match, url) => {
      const target = encodeURIComponent(decodeHTML(url));
      return `href="https://www.google.com/url?q=${target}&amp;sa=D&amp;usg=${nonce}"`;
    });
  return `<html><head><style>.c${nonce}{}</style></head><body class="c${nonce}">${bodyHtml}</body></html>`;
}

export function listFiles({account, query}) {
  const matches = [...account.documents.values()].filter(document =>
    matchesQuery(document, query.q ?? ''),
  );
  const startIndex = Number(query.pageToken ?? 0);
  const endIndex = startIndex + SHORT_PAGE_SIZE;
  return {
    body: {
      files: matches.slice(startIndex, endIndex).map(toFile),
      ...(endIndex < matches.length && {nextPageToken: String(endIndex)}),
    },
  };
}

export function getFile({document}) {
  return {body: toFile(document)};
}

export function exportFile({document, query}) {
  const body =
    query.mimeType === 'text/html'
      ? exportHtml(document.content)
      : decodeHTML(document.content.replace(/<[^>]*>/g, ''));
  return Buffer.byteLength(body) > MAX_EXPORT_BYTES
    ? createDriveError(403, 'exportSizeLimitExceeded')
    : {type: query.mimeType, body};
}

export function createFile({account, metadata, content}) {
  const {name: title, mimeType, parents, appProperties = {}} = metadata;
  const isFolder = mimeType === FOLDER_TYPE;
  const fields = {title, mimeType, parents, appProperties, isFolder, content};
  return {body: toFile(account.addDocument(fields))};
}

export function updateFile({account, document, metadata, content}) {
  const changes = {title: metadata.name, content};
  return {body: toFile(account.updateDocument(document, changes))};
}

export function copyFile({account, document, metadata}) {
  const appProperties = {...document.appProperties, ...metadata.appProperties};
  return createFile({
    account,
    metadata: {...document, ...metadata, appProperties},
    content: document.content,
  });
}

export function updateMetadata({account, document, metadata}) {
  const changes = {isTrashed: metadata.trashed};
  return {body: toFile(account.updateDocument(document, changes))};
}
