import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Library from 'lucide-react-native/icons/library';
import Wifi from 'lucide-react-native/icons/wifi';
import {observer} from 'mobx-react';
import {useArchiveExport} from '../../components/backup/use_archive_export';
import {useArchiveImport} from '../../components/backup/use_archive_import';
import {ListRow} from '../../components/cells/list_row';
import {NavigationRow} from '../../components/cells/navigation_row';
import {ScreenHeader} from '../../components/header/screen_header';
import {useStores} from '../../components/hooks/use_stores';
import {Screen} from '../../components/layout/screen';
import {ScrollColumn} from '../../components/layout/scroll_column';
import {Section} from '../../components/layout/section';
import {formatDateTime} from '../../rules/backup_labels';

export const BackupScreen = observer(function BackupScreen() {
  const {lastBackupAt} = useStores().settings;
  const {exportArchive} = useArchiveExport();
  const importArchive = useArchiveImport();
  return (
    <Screen header={<ScreenHeader title="Backup and Restore" />}>
      <ScrollColumn>
        <Section
          title="Back up"
          footer={
            lastBackupAt === null
              ? 'You haven’t made a backup yet.'
              : `Last backup: ${formatDateTime(lastBackupAt)}`
          }>
          <ListRow
            label="Export archive"
            description="Save every note and picture as a zip"
            icon={Archive}
            onPress={exportArchive}
          />
          <NavigationRow
            label="Wi-Fi share"
            description="Download the zip on a computer"
            icon={Wifi}
            routeName="WifiShare"
          />
        </Section>
        <Section
          title="Restore"
          footer="A large backup is several numbered zips. Choose them all together.">
          <ListRow
            label="Import"
            description="Merge a backup, or replace what is here"
            icon={ArchiveRestore}
            onPress={() => importArchive({modes: ['merge', 'replace']})}
          />
          <NavigationRow
            label="Earlier libraries"
            description="What was here before each Replace"
            icon={Library}
            routeName="EarlierLibraries"
          />
        </Section>
      </ScrollColumn>
    </Screen>
  );
});
