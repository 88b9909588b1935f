import {observer} from 'mobx-react';
import {useStores} from '../../hooks/use_stores';
import {usePictureActions} from '../use_picture_actions';
import {NoteReader} from './note_reader';

/** The hidden editor page toggles items, so that they enter the undo history. */
export const ReadOnlyNote = observer(function ReadOnlyNote({
  session,
  noteStyle,
}) {
  const {page} = useStores().editor;
  const {openPicture} = usePictureActions(session);
  return (
    <NoteReader
      key={session.note.id}
      text={session.text}
      attachments={session.note.attachments}
      noteStyle={noteStyle}
      onOpenPicture={openPicture}
      onToggleItem={itemIndex => page.runCommand('toggleItem', itemIndex)}
    />
  );
});
