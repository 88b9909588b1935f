// The sync routine of every target. A link records the last write: its
// `sourceHash` is of the note that was sent, and is null while a write is
// unconfirmed; its `remoteHash` is of the document that the write produced.
import {CloudError} from '../cloud/cloud_error.js';
import {MAX_TITLE_LENGTH} from '../limits.js';
import {computeSha256} from '../security/tokens.js';
import {toSingleLine} from '../text.js';

const MAX_ATTEMPTS = 3;

function hashNote({title, html, tags}) {
  return computeSha256(JSON.stringify([title, html, tags]));
}

/** The search finds a document whose creation was never confirmed. */
async function locateDocument({remote, link, note}) {
  const document = link.remoteId && (await remote.getDocument(link.remoteId));
  return document ?? remote.findDocument(note.id);
}

async function createDocument({remote, note, saveLink}) {
  const document = await remote.createDocument(note);
  await saveLink({
    remoteId: document.id,
    remoteHash: await remote.hashDocument(document),
    sourceHash: hashNote(note),
    hasConflict: false,
  });
  return document;
}

/** Resolves to null if `document` changed between the read and the write. */
async function overwriteDocument(context, document) {
  const {remote, link, note, replicaId, saveLink} = context;
  const wasUnconfirmed =
    link.sourceHash === null || link.remoteId !== document.id;
  const hasUnreportedConflict = link.hasConflict && wasUnconfirmed;
  const previousHash = await remote.hashDocument(document);
  // Text from another replica, such as a lost phone, may exist nowhere else.
  const isEdited =
    previousHash !== link.remoteHash || replicaId !== link.replicaId;
  const copyTitle = `${toSingleLine(document.title, MAX_TITLE_LENGTH)} (conflict)`;
  const copyId = isEdited && (await remote.copyDocument(document, copyTitle));
  await saveLink({
    remoteId: document.id,
    remoteHash: previousHash,
    sourceHash: null,
    hasConflict: hasUnreportedConflict || isEdited,
  });

  const updatedDocument = await remote.updateDocument(document, note);
  if (!updatedDocument) {
    return null;
  }
  const remoteHash = await remote.hashDocument(updatedDocument);
  // Equal hashes mean that the edit was this note's own unconfirmed write.
  const isCopyRedundant =
    isEdited && wasUnconfirmed && remoteHash === previousHash;
  await saveLink({
    remoteHash,
    sourceHash: hashNote(note),
    hasConflict: hasUnreportedConflict || (isEdited && !isCopyRedundant),
  });
  if (isCopyRedundant) {
    await remote.trashDocument(copyId);
  }
  return updatedDocument;
}

async function writeDocument(context) {
  const {link, note, replicaId, saveLink} = context;
  const document = await locateDocument(context);
  if (!document) {
    return createDocument(context);
  }
  if (document.id === link.remoteId && hashNote(note) === link.sourceHash) {
    await saveLink({replicaId});
    return document;
  }
  return overwriteDocument(context, document);
}

/**
 * Makes the remote document match `note`, and returns the app's SyncLink
 * fields. It can be interrupted at any step and run again without losing text.
 */
export async function syncNote({
  remote,
  note,
  replicaId,
  storedLink,
  storeLink,
}) {
  const link = {...storedLink};
  const saveLink = changes =>
    storeLink(Object.assign(link, {replicaId}, changes));
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const document = await writeDocument({
      remote,
      note,
      replicaId,
      link,
      saveLink,
    });
    if (document) {
      return {
        state: link.hasConflict ? 'conflict' : 'synced',
        remoteId: document.id,
        remoteUpdatedAt: document.updatedAt,
      };
    }
  }
  throw new CloudError('unavailable', `${MAX_ATTEMPTS} updates were stale`);
}
