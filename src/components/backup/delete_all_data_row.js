import Eraser from 'lucide-react-native/icons/eraser';
import {ListRow} from '../cells/list_row';
import {useLibraryCommands} from './use_library_commands';

export function DeleteAllDataRow() {
  const {deleteAllData} = useLibraryCommands();
  return (
    <ListRow
      label="Delete all data"
      icon={Eraser}
      isDestructive
      onPress={deleteAllData}
    />
  );
}
