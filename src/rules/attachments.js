import keyBy from 'lodash/keyBy';
import {parseBody} from './html/parse_body';

export const ATTACHMENT_KIND_LABELS = {
  photo: 'Photo',
  drawing: 'Drawing',
  map: 'Map',
};

export const MAP_CREDITS = 'Natural Earth · GeoNames, CC BY 4.0';

/** Returns, for example, "Photo" or "Map: Hotel". */
export function getAttachmentLabel({kind, pinLabel}) {
  return [ATTACHMENT_KIND_LABELS[kind], pinLabel].filter(Boolean).join(': ');
}

export function getFileExtension(fileName) {
  return fileName.slice(fileName.lastIndexOf('.') + 1);
}

export function getImageMimeType(fileName) {
  return getFileExtension(fileName) === 'png' ? 'image/png' : 'image/jpeg';
}

export function buildImageDataUrl(fileName, base64) {
  return `data:${getImageMimeType(fileName)};base64,${base64}`;
}

/** Returns the attachments in reading order, without those kept for Undo. */
export function listBodyAttachments({bodyHtml, attachments}) {
  const attachmentsById = keyBy(attachments, 'id');
  return parseBody(bodyHtml)
    .attachmentIds.filter(id => Object.hasOwn(attachmentsById, id))
    .map(id => attachmentsById[id]);
}
