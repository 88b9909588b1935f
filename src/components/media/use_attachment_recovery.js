import {reaction} from 'mobx';
import {useEffect, useEffectEvent} from 'react';
import {useStores} from '../hooks/use_stores';
import {useSketchEditor} from './use_sketch_editor';

/**
 * Finishes the drawing, map or photos that a lock interrupted, and passes them
 * to `onAttach(attachments, replacedId)`. `noteId` must be null while the
 * note's folder is locked.
 */
export function useAttachmentRecovery(noteId, onAttach) {
  const {app, locks, media} = useStores();
  const {resumeSketch} = useSketchEditor(noteId);

  const resumeWork = useEffectEvent(async () => {
    const {attachments, sketch} = media.takeSuspendedWork(noteId);
    if (attachments) {
      onAttach(attachments, null);
      return;
    }
    const attachment = await resumeSketch(sketch);
    if (attachment) {
      onAttach([attachment], sketch.source_attachment_id);
    }
  });

  useEffect(
    () =>
      reaction(
        () =>
          app.is_foreground &&
          !locks.is_app_locked &&
          media.suspended_work.has(noteId),
        canResume => canResume && resumeWork(),
        {fireImmediately: true},
      ),
    [app, locks, media, noteId],
  );
}
