import AtSign from 'lucide-react-native/icons/at-sign';
import Inbox from 'lucide-react-native/icons/inbox';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import {observer} from 'mobx-react';
import {ListRow} from '../cells/list_row';
import {NavigationRow} from '../cells/navigation_row';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStores} from '../hooks/use_stores';
import {ScrollColumn} from '../layout/scroll_column';
import {Section} from '../layout/section';
import {ConfirmSheet} from '../sheets/confirm_sheet';
import {DeleteAccountSheet} from './delete_account_sheet';
import {QueueRow} from './queue_row';

export const AccountDetails = observer(function AccountDetails() {
  const {online, sheets, toasts} = useStores();
  const {account, inbox, outbox} = online;
  useLiveQuery(outbox);

  async function confirmSignOut() {
    const isConfirmed = await sheets.open(ConfirmSheet, {
      title: 'Sign out?',
      message:
        'Your notes stay on this phone. Anything queued waits until you sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await toasts.reportFailure(account.signOut());
    }
  }

  return (
    <ScrollColumn>
      <Section
        title="Account"
        footer="To send a note, open it and choose Share, then Transfer to user.">
        <ListRow
          icon={AtSign}
          label={account.handle}
          description="People send you notes by this handle"
        />
        <NavigationRow
          icon={Inbox}
          label="Inbox"
          value={inbox.count}
          routeName="Inbox"
        />
      </Section>
      {outbox.entries.length > 0 && (
        <Section
          title="Queued"
          footer="These are tried again each time you open Tuckleaf.">
          {outbox.entries.map(entry => (
            <QueueRow key={entry.id} entry={entry} />
          ))}
        </Section>
      )}
      <Section>
        <ListRow icon={LogOut} label="Sign out" onPress={confirmSignOut} />
        <ListRow
          icon={UserX}
          label="Delete account"
          isDestructive
          onPress={() => sheets.open(DeleteAccountSheet)}
        />
      </Section>
    </ScrollColumn>
  );
});
