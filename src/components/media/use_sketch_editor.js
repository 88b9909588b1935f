import {lazy, useMemo} from 'react';
import {createSketch} from '../../stores/media/create_sketch';
import {useStores} from '../hooks/use_stores';
import {DrawingEditor} from '../sketch/drawing_editor';

const EDITORS = {
  drawing: DrawingEditor,
  map: lazy(async () => ({
    default: (await import('../map/map_editor')).MapEditor,
  })),
};

/** Both returned functions resolve to the saved attachment, or to null. */
export function useSketchEditor(noteId) {
  const {editor, media, services, sheets, toasts} = useStores();
  return useMemo(() => {
    async function resumeSketch(sketch) {
      const attachment = await sheets.open(EDITORS[sketch.kind], {sketch});
      // A lock or a notification tap removes the editor without a result, and a
      // link can open another note beneath it.
      const isInterrupted = attachment
        ? editor.session?.note.id !== noteId
        : attachment === undefined && sketch.has_changes;
      if (isInterrupted) {
        media.suspendWork(noteId, {sketch});
        return null;
      }
      return attachment ?? null;
    }

    async function openSketch(kind, attachment) {
      try {
        return await resumeSketch(
          await createSketch(services, kind, attachment),
        );
      } catch (error) {
        toasts.showError(error);
        return null;
      }
    }

    return {openSketch, resumeSketch};
  }, [editor, media, noteId, services, sheets, toasts]);
}
