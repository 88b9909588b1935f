import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import {observer} from 'mobx-react';
import {SYNC_TARGET_LABELS} from '../../rules/sync_targets';
import {ListRow} from '../cells/list_row';
import {useStores} from '../hooks/use_stores';
import {Section} from '../layout/section';
import {ConfirmSheet} from '../sheets/confirm_sheet';

export const SyncAccountSection = observer(function SyncAccountSection({
  account,
}) {
  const {online, sheets} = useStores();
  const {sync} = online;
  const targetName = SYNC_TARGET_LABELS[account.target];
  const isBusy = sync.is_running || sync.connecting_target !== null;

  async function confirmDisconnect() {
    const isConfirmed = await sheets.open(ConfirmSheet, {
      title: `Disconnect ${targetName}?`,
      message: `The copies in ${targetName} stay there, and your notes stay on this phone.`,
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.disconnectTarget();
    }
  }

  return (
    <Section title="Account">
      <ListRow
        icon={Cloud}
        label={targetName}
        description={account.accountName}
      />
      <ListRow
        icon={LogIn}
        label="Connect again"
        disabled={isBusy}
        onPress={() => sync.connectTarget(account.target)}
      />
      <ListRow
        icon={CloudOff}
        label={`Disconnect ${targetName}`}
        isDestructive
        disabled={isBusy}
        onPress={confirmDisconnect}
      />
    </Section>
  );
});
