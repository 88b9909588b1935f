import {buildTypeFields} from '../../rules/note_types';
import {useOpenNote} from '../editor/use_open_note';
import {useStores} from '../hooks/use_stores';
import {buildNoteTypeItems} from '../notes/note_type_items';

/** Returns the menu items that start a note of each type in `folderId`. */
export function useNewNoteItems(folderId) {
  const {app} = useStores();
  const openNote = useOpenNote();
  return buildNoteTypeItems(type =>
    openNote({draft: {folderId, ...buildTypeFields(type, app.today)}}),
  );
}
