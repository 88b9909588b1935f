import {observer} from 'mobx-react';
import {useStores} from '../../hooks/use_stores';
import {usePictureActions} from '../use_picture_actions';
import {NoteReader} from './note_reader';

/** A tick goes through the hidden page, so that it joins the undo history. */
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
