import {ScreenHeader} from '../../components/header/screen_header';
import {Screen} from '../../components/layout/screen';
import {SignInGate} from '../../components/transfer/sign_in_gate';
import {SyncDetails} from '../../components/transfer/sync_details';

export function CloudSyncScreen() {
  return (
    <Screen header={<ScreenHeader title="Cloud Sync" />}>
      <SignInGate message="Sign in to Tuckleaf to back up folders to Google Docs or Evernote.">
        <SyncDetails />
      </SignInGate>
    </Screen>
  );
}
