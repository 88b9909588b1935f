import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import {Button} from '../controls/button';
import {Card} from '../layout/card';
import {EmptyState} from '../layout/empty_state';
import {useMenu} from '../sheets/menu_sheet';
import {useNewNoteItems} from './use_new_note_items';

export function EmptyFolder({folderId}) {
  const openMenu = useMenu();
  const newNoteItems = useNewNoteItems(folderId);
  return (
    <Card>
      <EmptyState
        icon={NotebookPen}
        title="No notes yet"
        message="Start a memo, a list, a diary entry or an anniversary.">
        <Button
          label="Write a note"
          icon={Plus}
          onPress={() => openMenu('New note', newNoteItems)}
        />
      </EmptyState>
    </Card>
  );
}
