import {useState} from 'react';
import {useCloseSheet} from '../sheets/sheet_context';

/**
 * Tracks the edited note, because a sheet's props are fixed when it opens.
 * `Editor` calls `onChange(changes)`, or `onFinish(changes)` to also close.
 */
export function DetailEditor({Editor, initialNote, onChange}) {
  const [note, setNote] = useState(initialNote);
  const closeSheet = useCloseSheet();

  function applyChanges(changes) {
    setNote(currentNote => ({...currentNote, ...changes}));
    onChange(changes);
  }

  function finishEditing(changes) {
    onChange(changes);
    closeSheet();
  }

  return (
    <Editor note={note} onChange={applyChanges} onFinish={finishEditing} />
  );
}
