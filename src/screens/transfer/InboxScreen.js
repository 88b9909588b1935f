import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {observer} from 'mobx-react';
import {IconButton} from '../../components/controls/icon_button';
import {ScreenHeader} from '../../components/header/screen_header';
import {useStores} from '../../components/hooks/use_stores';
import {Screen} from '../../components/layout/screen';
import {InboxList} from '../../components/transfer/inbox_list';
import {SignInGate} from '../../components/transfer/sign_in_gate';

export const InboxScreen = observer(function InboxScreen() {
  const {account, inbox} = useStores().online;
  return (
    <Screen
      header={
        <ScreenHeader title="Inbox">
          {account.is_signed_in && (
            <IconButton
              icon={RefreshCw}
              label="Refresh"
              disabled={inbox.is_fetching}
              onPress={inbox.reload}
            />
          )}
        </ScreenHeader>
      }>
      <SignInGate message="Sign in to receive notes from other people who use Tuckleaf.">
        <InboxList />
      </SignInGate>
    </Screen>
  );
});
