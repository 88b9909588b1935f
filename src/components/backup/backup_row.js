import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import {observer} from 'mobx-react';
import {formatBackupAge} from '../../rules/backup_labels';
import {ListRow} from '../cells/list_row';
import {useStores} from '../hooks/use_stores';

export const BackupRow = observer(function BackupRow() {
  const {app, settings} = useStores();
  const navigation = useNavigation();
  return (
    <ListRow
      label="Backup and Restore"
      icon={Archive}
      value={formatBackupAge(settings.lastBackupAt, app.today)}
      hasChevron
      onPress={() => navigation.navigate('Backup')}
    />
  );
});
