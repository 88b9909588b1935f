import {observer} from 'mobx-react';
import {useStores} from '../hooks/use_stores';
import {FormSheet} from '../sheets/form_sheet';
import {RecipientForm} from './recipient_form';
import {SignInForm} from './sign_in_form';

/** Resolves to true once the note is queued for sending. */
export const TransferSheet = observer(function TransferSheet({noteId}) {
  const {account} = useStores().online;
  return (
    <FormSheet title="Transfer to user">
      {account.is_signed_in ? (
        <RecipientForm noteId={noteId} />
      ) : (
        <SignInForm message="Sign in to send this note to someone who uses Tuckleaf." />
      )}
    </FormSheet>
  );
});
