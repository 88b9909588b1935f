import {ScreenHeader} from '../../components/header/screen_header';
import {Screen} from '../../components/layout/screen';
import {AccountDetails} from '../../components/transfer/account_details';
import {SignInGate} from '../../components/transfer/sign_in_gate';

export function TransferScreen() {
  return (
    <Screen header={<ScreenHeader title="Transfer" />}>
      <SignInGate message="With an account you can send notes to other people and use Cloud Sync. Nothing else needs one.">
        <AccountDetails />
      </SignInGate>
    </Screen>
  );
}
