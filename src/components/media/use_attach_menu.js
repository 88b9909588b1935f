import {useCallback} from 'react';
import {useStores} from '../hooks/use_stores';
import {AttachSheet} from './attach_sheet';
import {useSketchEditor} from './use_sketch_editor';

/**
 * Returns `openAttachMenu()`, which resolves to the new attachments. Their files
 * are written; the caller stores their rows.
 */
export function useAttachMenu(noteId) {
  const {library, media, sheets} = useStores();
  const {openSketch} = useSketchEditor(noteId);
  return useCallback(async () => {
    const source = await sheets.open(AttachSheet);
    if (!source) {
      return [];
    }
    if (source === 'drawing' || source === 'map') {
      const attachment = await openSketch(source);
      return attachment ? [attachment] : [];
    }
    const lockRevision = library.lock_revision;
    const photos = await media.pickPhotos(source, {isMultiple: true});
    const attachments = await media.importPhotos(photos);
    if (attachments.length > 0 && library.lock_revision !== lockRevision) {
      media.suspendWork(noteId, {attachments});
      return [];
    }
    return attachments;
  }, [library, media, noteId, openSketch, sheets]);
}
