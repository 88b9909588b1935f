import {useCallback} from 'react';
import {useStores} from '../hooks/use_stores';
import {AttachSheet} from './attach_sheet';
import {useSketchEditor} from './use_sketch_editor';

/**
 * Returns `openAttachMenu()`, which resolves to the new attachments. Their files
 * are written; the caller stores their rows.
 */
export function useAttachMenu(noteId) {
  const {media, sheets} = useStores();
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
    const photos = await media.pickPhotos(source, {isMultiple: true});
    return media.importPhotos(photos);
  }, [media, openSketch, sheets]);
}
