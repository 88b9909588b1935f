import {getDisplayTitle} from '../../rules/note_preview';
import {isTodo} from '../../rules/note_types';
import {Checkbox} from '../controls/checkbox';
import {useStores} from '../hooks/use_stores';

export function DoneCheckbox({note, noteStyle, style}) {
  const {notes} = useStores();
  return (
    isTodo(note) && (
      <Checkbox
        label={getDisplayTitle(note)}
        isChecked={note.done}
        checkedColor={noteStyle.palette.solid}
        uncheckedColor={noteStyle.background.mutedInk}
        onChange={done => notes.setDone(note, done)}
        style={style}
      />
    )
  );
}
