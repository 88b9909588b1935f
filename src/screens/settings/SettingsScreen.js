import Heart from 'lucide-react-native/icons/heart';
import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {BackupRow} from '../../components/backup/backup_row';
import {DeleteAllDataRow} from '../../components/backup/delete_all_data_row';
import {EditionRow} from '../../components/backup/edition_row';
import {OverdueReminderRow} from '../../components/calendar/overdue_reminder_row';
import {TransitionFixRow} from '../../components/calendar/transition_fix_row';
import {NavigationRow} from '../../components/cells/navigation_row';
import {TabHeader} from '../../components/header/tab_header';
import {useLiveQuery} from '../../components/hooks/use_live_query';
import {useStores} from '../../components/hooks/use_stores';
import {Screen} from '../../components/layout/screen';
import {ScrollColumn} from '../../components/layout/scroll_column';
import {Section} from '../../components/layout/section';
import {PrivacySection} from '../../components/locks/privacy_section';
import {AppearanceRow} from '../../components/style/appearance_row';
import {CloudSyncRow} from '../../components/transfer/cloud_sync_row';
import {TransferRow} from '../../components/transfer/transfer_row';

export const SettingsScreen = observer(function SettingsScreen() {
  const {trash} = useStores();
  useLiveQuery(trash.counts);
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScrollColumn>
        <PrivacySection />
        <Section title="General">
          <AppearanceRow />
          <OverdueReminderRow />
          <TransitionFixRow />
        </Section>
        <Section title="Your notes">
          <BackupRow />
          <CloudSyncRow />
          <TransferRow />
          <NavigationRow
            label="Trash"
            icon={Trash}
            value={trash.note_count}
            routeName="Trash"
          />
        </Section>
        <Section title="About">
          <EditionRow />
          <NavigationRow label="Credits" icon={Heart} routeName="Credits" />
        </Section>
        <Section>
          <DeleteAllDataRow />
        </Section>
      </ScrollColumn>
    </Screen>
  );
});
