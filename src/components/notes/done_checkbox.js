import {getDisplayTitle} from '../../rules/note_preview';
import {Checkbox} from '../controls/checkbox';
import {useStores} from '../hooks/use_stores';

export function DoneCheckbox({note, noteStyle, offersUndo, style}) {
  const {notes} = useStores();
  return (
    <Checkbox
      label={getDisplayTitle(note)}
      isChecked={note.done}
      checkedColor={noteStyle.palette.solid}
      uncheckedColor={noteStyle.background.mutedInk}
      onChange={done => notes.setDone(note, done, {offersUndo})}
      style={style}
    />
  );
}
