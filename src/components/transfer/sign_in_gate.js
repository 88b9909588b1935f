import {observer} from 'mobx-react';
import {useStores} from '../hooks/use_stores';
import {ScrollColumn} from '../layout/scroll_column';
import {SignInForm} from './sign_in_form';

/** The body of a screen that needs an account. The app's lock unmounts it. */
export const SignInGate = observer(function SignInGate({message, children}) {
  const {locks, online} = useStores();
  if (online.account.is_signed_in) {
    return !locks.is_app_locked && children;
  }
  return (
    <ScrollColumn>
      <SignInForm message={message} />
    </ScrollColumn>
  );
});
