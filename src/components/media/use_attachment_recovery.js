import {useIsFocused} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useStores} from '../hooks/use_stores';
import {useSketchEditor} from './use_sketch_editor';

// Lets the navigation that follows a notification tap happen first.
const RESUME_DELAY_MS = 300;

/**
 * Finishes the note's interrupted drawing, map or photos, and passes them to
 * `onAttach(attachments, replacedId)`. Mount it only while the note is unlocked.
 */
export function useAttachmentRecovery(noteId, onAttach) {
  const {app, locks, media, sheets} = useStores();
  const isFocused = useIsFocused();
  const {resumeSketch} = useSketchEditor(noteId);

  const resumeWork = useLatestCallback(async () => {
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
          isFocused &&
          app.is_foreground &&
          sheets.stack.length === 0 &&
          !locks.is_app_locked &&
          media.suspended_work.has(noteId),
        canResume => canResume && resumeWork(),
        {delay: RESUME_DELAY_MS, fireImmediately: true},
      ),
    [app, isFocused, locks, media, noteId, resumeWork, sheets],
  );
}
