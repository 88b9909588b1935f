import {drive} from '@googleapis/drive';
import {computeSha256} from '../../security/tokens.js';
import {normalizeExport} from './normalize_export.js';
import {callGoogle} from './requests.js';

const DOCUMENT_TYPE = 'application/vnd.google-apps.document';
const FOLDER_TYPE = 'application/vnd.google-apps.folder';
const FILE_FIELDS = 'id,name,modifiedTime,trashed';
const MAX_PAGE_SIZE = 1000;

function toDocument({id, name, modifiedTime}) {
  return {id, title: name, updatedAt: Date.parse(modifiedTime)};
}

function toMedia(note) {
  return {mimeType: 'text/html', body: note.html};
}

function quoteQueryValue(text) {
  return `'${text.replace(/['\\]/g, '\\$&')}'`;
}

/** One user's Google Docs, as the `remote` of syncNote. */
export class DriveClient {
  #api;
  #auth;
  #requestOptions;
  #folderIdPromise;

  constructor(auth, requestOptions) {
    this.#api = drive({version: 'v3', auth});
    this.#auth = auth;
    this.#requestOptions = {...requestOptions, retry: false};
  }

  // The options go with every call: uploads ignore a client-level rootUrl.
  async #call(resource, method, parameters, options) {
    const {data} = await callGoogle(() =>
      this.#api[resource][method](parameters, {
        ...this.#requestOptions,
        ...options,
      }),
    );
    return data;
  }

  /** A page can be empty although a later page has a match. */
  async #findFile(key, value) {
    const property = `key=${quoteQueryValue(key)} and value=${quoteQueryValue(value)}`;
    let page = {};
    do {
      page = await this.#call('files', 'list', {
        q: `appProperties has { ${property} } and trashed = false`,
        fields: `nextPageToken,files(${FILE_FIELDS})`,
        pageToken: page.nextPageToken,
      });
    } while (page.files.length === 0 && page.nextPageToken);
    return page.files[0] ?? null;
  }

  async #findOrCreateFolder() {
    const folder =
      (await this.#findFile('role', 'notes')) ??
      (await this.#call('files', 'create', {
        requestBody: {
          name: 'Tuckleaf',
          mimeType: FOLDER_TYPE,
          appProperties: {role: 'notes'},
        },
      }));
    return folder.id;
  }

  async #exportContent(fileId) {
    const exportAs = mimeType =>
      this.#call('files', 'export', {fileId, mimeType});
    try {
      return normalizeExport(await exportAs('text/html'));
    } catch (error) {
      // Pictures can take the HTML past Drive's 10 MB export limit.
      if (error.code === 'too_large') {
        return exportAs('text/plain');
      }
      throw error;
    }
  }

  async getAccount() {
    const {user} = await this.#call('about', 'get', {
      fields: 'user(permissionId,emailAddress)',
    });
    return {id: user.permissionId, name: user.emailAddress};
  }

  async getDocument(fileId) {
    const file = await this.#call(
      'files',
      'get',
      {fileId, fields: FILE_FIELDS},
      {validateStatus: status => status === 200 || status === 404},
    );
    return file.id && !file.trashed ? toDocument(file) : null;
  }

  async findDocument(noteId) {
    const file = await this.#findFile('noteId', noteId);
    return file && toDocument(file);
  }

  async listDocumentIds(cursor) {
    const {files, nextPageToken = null} = await this.#call('files', 'list', {
      q: `mimeType = '${DOCUMENT_TYPE}' and trashed = false`,
      fields: 'nextPageToken,files(id)',
      pageSize: MAX_PAGE_SIZE,
      pageToken: cursor,
    });
    return {remoteIds: files.map(file => file.id), nextCursor: nextPageToken};
  }

  /** Omits `version`, which increases without an edit, and `modifiedTime`, which lags. */
  async hashDocument({id, title}) {
    return computeSha256(`${title}\n${await this.#exportContent(id)}`);
  }

  async createDocument(note) {
    this.#folderIdPromise ??= this.#findOrCreateFolder();
    const file = await this.#call('files', 'create', {
      requestBody: {
        name: note.title,
        mimeType: DOCUMENT_TYPE,
        parents: [await this.#folderIdPromise],
        appProperties: {noteId: note.id},
      },
      media: toMedia(note),
      fields: FILE_FIELDS,
    });
    return toDocument(file);
  }

  async updateDocument(document, note) {
    const file = await this.#call('files', 'update', {
      fileId: document.id,
      requestBody: {name: note.title},
      media: toMedia(note),
      fields: FILE_FIELDS,
    });
    return toDocument(file);
  }

  async copyDocument(document, title) {
    const file = await this.#call('files', 'copy', {
      fileId: document.id,
      // null clears the property, so findDocument never returns the copy.
      requestBody: {name: title, appProperties: {noteId: null}},
    });
    return file.id;
  }

  async trashDocument(fileId) {
    await this.#call('files', 'update', {fileId, requestBody: {trashed: true}});
  }

  async revokeAccess() {
    await callGoogle(() =>
      this.#auth.revokeToken(this.#auth.credentials.refresh_token),
    );
  }
}
