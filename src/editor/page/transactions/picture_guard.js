import {findPictures} from '../schema/picture';
import {getBodyStart} from '../schema/title';

export const PICTURE_KEPT_MESSAGE =
  'To remove a picture, choose Delete image in the menu.';

const DELETED_PICTURE_KEY = 'deletedPictureId';

/** Exempts the picture with `attachmentId` from preservePictures. */
export function allowPictureDeletion(tr, attachmentId) {
  return tr.setMeta(DELETED_PICTURE_KEY, attachmentId);
}

function mapToTopLevel(tr, position) {
  const $position = tr.doc.resolve(tr.mapping.map(position, -1));
  const boundary = $position.depth === 0 ? $position.pos : $position.after(1);
  return Math.max(boundary, getBodyStart(tr.doc));
}

/** A pasted picture moves: the node that was already in the note is deleted. */
function deleteMovedOriginals(tr, oldPictures) {
  const newPictures = findPictures(tr.doc);
  for (const {id, position, node} of oldPictures) {
    if (newPictures.filter(picture => picture.id === id).length > 1) {
      const from = tr.mapping.map(position);
      tr.delete(from, from + node.nodeSize);
    }
  }
}

/**
 * Makes `tr` keep each picture exactly once. Returns whether it had to put back
 * a picture that the edit deleted.
 */
export function preservePictures(tr) {
  const oldPictures = findPictures(tr.before);
  if (oldPictures.length === 0) {
    return false;
  }
  deleteMovedOriginals(tr, oldPictures);
  const keptIds = new Set(findPictures(tr.doc).map(({id}) => id));
  const insertions = oldPictures
    .filter(
      ({id}) => !keptIds.has(id) && id !== tr.getMeta(DELETED_PICTURE_KEY),
    )
    .map(({node, position}) => ({node, position: mapToTopLevel(tr, position)}));
  insertions.reverse().forEach(({node, position}) => tr.insert(position, node));
  return insertions.length > 0;
}
