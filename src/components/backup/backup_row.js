import Archive from 'lucide-react-native/icons/archive';
import {observer} from 'mobx-react';
import {formatBackupAge} from '../../rules/backup_labels';
import {NavigationRow} from '../cells/navigation_row';
import {useStores} from '../hooks/use_stores';

export const BackupRow = observer(function BackupRow() {
  const {app, settings} = useStores();
  return (
    <NavigationRow
      label="Backup and Restore"
      icon={Archive}
      value={formatBackupAge(settings.lastBackupAt, app.today)}
      routeName="Backup"
    />
  );
});
