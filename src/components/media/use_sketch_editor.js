import {lazy, useMemo} from 'react';
import {useStores} from '../hooks/use_stores';

const EDITORS = {
  drawing: lazy(async () => ({
    default: (await import('../sketch/drawing_editor')).DrawingEditor,
  })),
  map: lazy(async () => ({
    default: (await import('../map/map_editor')).MapEditor,
  })),
};

/** Both returned functions resolve to the saved attachment, or to null. */
export function useSketchEditor(noteId) {
  const {library, media, sheets, toasts} = useStores();
  return useMemo(() => {
    async function resumeSketch(sketch) {
      const lockRevision = library.lock_revision;
      const attachment = await sheets.open(EDITORS[sketch.kind], {sketch});
      // An editor closes itself with an attachment or null; a lock, with neither.
      if (attachment === undefined && library.lock_revision !== lockRevision) {
        media.suspendWork(noteId, {sketch});
      }
      return attachment ?? null;
    }

    async function openSketch(kind, attachment) {
      try {
        return await resumeSketch(await media.createSketch(kind, attachment));
      } catch (error) {
        toasts.showError(error);
        return null;
      }
    }

    return {openSketch, resumeSketch};
  }, [library, media, noteId, sheets, toasts]);
}
