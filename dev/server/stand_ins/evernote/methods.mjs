// The methods of Evernote's NoteStore and UserStore that the server calls.
import {assertValidNote, computeMd5} from './note_validation.mjs';

// Evernote may return fewer notes than maxNotes asks for.
const SHORT_PAGE_SIZE = 20;

function toNote({
  id,
  title,
  content,
  attributes,
  updatedAt,
  version,
  isTrashed,
}) {
  return {
    guid: id,
    title,
    attributes,
    contentHash: computeMd5(content),
    updated: updatedAt,
    updateSequenceNum: version,
    active: !isTrashed,
  };
}

function toDocumentFields({title, content, resources, tagNames}) {
  const fields = {
    title,
    content,
    resources: resources ?? [],
    tagNames: tagNames ?? [],
  };
  assertValidNote(fields);
  return fields;
}

/** Supports one search term, of the form attribute:value or attribute:"value". */
function matchesSearch({attributes, isTrashed}, words) {
  const [name, value] = words.replaceAll('"', '').split(':');
  return (
    !isTrashed && attributes?.[name]?.toLowerCase() === value.toLowerCase()
  );
}

export const METHODS = {
  getUser({account}) {
    return {
      id: computeMd5(account.name).readUIntBE(0, 3),
      username: account.name,
    };
  },

  revokeLongSession({account}) {
    account.revokeTokens();
  },

  findNotesMetadata({account, filter, offset}) {
    const matches = [...account.documents.values()].filter(document =>
      matchesSearch(document, filter.words),
    );
    return {
      startIndex: offset,
      totalNotes: matches.length,
      notes: matches.slice(offset, offset + SHORT_PAGE_SIZE).map(toNote),
    };
  },

  getNoteWithResultSpec({document, resultSpec}) {
    return {
      ...toNote(document),
      content: resultSpec.includeContent ? document.content : null,
      resources: resultSpec.includeResourcesData ? document.resources : null,
    };
  },

  createNote({account, note}) {
    return toNote(
      account.addDocument({
        ...toDocumentFields(note),
        attributes: note.attributes,
      }),
    );
  },

  updateNoteIfUsnMatches({account, document, note}) {
    const updated = note.updateSequenceNum === document.version;
    if (updated) {
      account.updateDocument(document, toDocumentFields(note));
    }
    return {note: toNote(document), updated};
  },

  deleteNote({account, document}) {
    return account.updateDocument(document, {isTrashed: true}).version;
  },
};
