import {useCallback} from 'react';
import {useStores} from '../hooks/use_stores';
import {PictureViewer} from './picture_viewer';
import {useSketchEditor} from './use_sketch_editor';

/**
 * Returns `openPicture(attachment, {canEdit})`, which resolves to undefined,
 * `{action: 'delete'}` or `{action: 'replace', attachment}`.
 */
export function usePictureViewer(noteId) {
  const {sheets} = useStores();
  const {openSketch} = useSketchEditor(noteId);
  return useCallback(
    async (attachment, {canEdit = false} = {}) => {
      const action = await sheets.open(PictureViewer, {attachment, canEdit});
      if (action !== 'edit') {
        return action && {action};
      }
      const replacement = await openSketch(attachment.kind, attachment);
      return replacement
        ? {action: 'replace', attachment: replacement}
        : undefined;
    },
    [openSketch, sheets],
  );
}
