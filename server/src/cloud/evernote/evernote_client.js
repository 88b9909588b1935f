import Evernote from 'evernote';
import {computeSha256} from '../../security/tokens.js';
import {toSingleLine} from '../../text.js';
import {convertToEnml} from './enml.js';
import {callThrift} from './thrift.js';

const {NoteStore} = Evernote.NoteStore;
const {UserStore} = Evernote.UserStore;
const {EDAM_NOTE_TAGS_MAX, EDAM_TAG_NAME_LEN_MAX} = Evernote.Limits;

const SOURCE_APPLICATION = 'Tuckleaf';
const MAX_PAGE_SIZE = 250;

const getSource = noteId => `tuckleaf.${noteId}`;

function toDocument({guid, title, updated, contentHash, updateSequenceNum}) {
  return {id: guid, title, updatedAt: updated, contentHash, updateSequenceNum};
}

function toTagNames(tags) {
  const names = tags
    .map(tag => toSingleLine(tag.replaceAll(',', ' '), EDAM_TAG_NAME_LEN_MAX))
    .filter(Boolean);
  return [...new Set(names)].slice(0, EDAM_NOTE_TAGS_MAX);
}

function toNoteFields({title, html, tags}) {
  return {title, tagNames: toTagNames(tags), ...convertToEnml(html)};
}

/**
 * One user's Evernote, as the `remote` of syncNote. Notes go to the default
 * notebook, because a free plan may allow no other.
 */
export class EvernoteClient {
  #options;

  /** `options` is `{token, noteStoreUrl, userStoreUrl, signal}`. */
  constructor(options) {
    this.#options = options;
  }

  #call(method, parameters, url = this.#options.noteStoreUrl) {
    const {token: authenticationToken, signal} = this.#options;
    return callThrift(
      url,
      method,
      {authenticationToken, ...parameters},
      signal,
    );
  }

  #searchNotes(words, offset) {
    return this.#call(NoteStore.findNotesMetadata, {
      filter: {
        words,
        order: Evernote.Types.NoteSortOrder.CREATED,
        ascending: true,
      },
      offset,
      maxNotes: MAX_PAGE_SIZE,
      resultSpec: {includeAttributes: true},
    });
  }

  async getAccount() {
    const user = await this.#call(
      UserStore.getUser,
      {},
      this.#options.userStoreUrl,
    );
    return {id: String(user.id), name: user.username};
  }

  async getDocument(guid) {
    const note = await this.#call(NoteStore.getNoteWithResultSpec, {
      guid,
      resultSpec: {},
    });
    return note?.active ? toDocument(note) : null;
  }

  async findDocument(noteId) {
    const source = getSource(noteId);
    const {notes} = await this.#searchNotes(`source:"${source}"`, 0);
    // Search ignores case, so the match is confirmed here.
    const match = notes.find(note => note.attributes.source === source);
    return match ? this.getDocument(match.guid) : null;
  }

  async listDocumentIds(cursor) {
    const {notes, startIndex, totalNotes} = await this.#searchNotes(
      `sourceApplication:${SOURCE_APPLICATION}`,
      Number(cursor ?? 0),
    );
    const endIndex = startIndex + notes.length;
    const hasMore = notes.length > 0 && endIndex < totalNotes;
    return {
      remoteIds: notes.map(note => note.guid),
      nextCursor: hasMore ? String(endIndex) : null,
    };
  }

  /** Omits updateSequenceNum, which a move or a reminder also increments. */
  async hashDocument({title, contentHash}) {
    return computeSha256(`${title}\n${contentHash.toString('hex')}`);
  }

  async createDocument(note) {
    const attributes = {
      source: getSource(note.id),
      sourceApplication: SOURCE_APPLICATION,
    };
    const created = await this.#call(NoteStore.createNote, {
      note: {...toNoteFields(note), attributes},
    });
    return toDocument(created);
  }

  async updateDocument({id: guid, updateSequenceNum}, note) {
    const result = await this.#call(NoteStore.updateNoteIfUsnMatches, {
      note: {
        ...toNoteFields(note),
        guid,
        updateSequenceNum,
        updated: Date.now(),
      },
    });
    return result?.updated ? toDocument(result.note) : null;
  }

  async copyDocument(document, title) {
    const {content, resources, notebookGuid, tagGuids} = await this.#call(
      NoteStore.getNoteWithResultSpec,
      {
        guid: document.id,
        resultSpec: {includeContent: true, includeResourcesData: true},
      },
    );
    const copy = await this.#call(NoteStore.createNote, {
      note: {
        title,
        content,
        notebookGuid,
        tagGuids,
        resources: resources?.map(({mime, data, attributes}) => ({
          mime,
          data,
          attributes,
        })),
      },
    });
    return copy.guid;
  }

  async trashDocument(guid) {
    await this.#call(NoteStore.deleteNote, {guid});
  }

  async revokeAccess() {
    await this.#call(
      UserStore.revokeLongSession,
      {},
      this.#options.userStoreUrl,
    );
  }
}
