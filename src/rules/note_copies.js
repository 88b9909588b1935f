import {createId} from '../utils/ids';

const ATTACHMENT_ID_PATTERN = /(<img [^>]*data-attachment-id=")([^"]*)/g;

export function mapAttachmentIds(bodyHtml, mapId) {
  return bodyHtml.replace(
    ATTACHMENT_ID_PATTERN,
    (match, prefix, attachmentId) => prefix + mapId(attachmentId),
  );
}

/** Returns `record` as a new note with new ids. Both share attachment files. */
export function copyNoteRecord(record) {
  const newIds = new Map();
  const bodyHtml = mapAttachmentIds(record.bodyHtml, attachmentId => {
    newIds.set(attachmentId, newIds.get(attachmentId) ?? createId());
    return newIds.get(attachmentId);
  });
  const createdAt = Date.now();
  return {
    ...record,
    id: createId(),
    bodyHtml,
    attachments: record.attachments
      .filter(({id}) => newIds.has(id))
      .map(attachment => ({...attachment, id: newIds.get(attachment.id)})),
    versions: [],
    nextNoteId: null,
    createdAt,
    updatedAt: createdAt,
  };
}
