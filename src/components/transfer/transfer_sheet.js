import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {GAP, MARGIN} from '../../theme/tokens';
import {useStores} from '../hooks/use_stores';
import {Sheet} from '../sheets/sheet';
import {RecipientForm} from './recipient_form';
import {SignInForm} from './sign_in_form';

/** Resolves to true once the note is queued for sending. */
export const TransferSheet = observer(function TransferSheet({noteId}) {
  const {account} = useStores().online;
  return (
    <Sheet title="Transfer to user" contentStyle={styles.content}>
      {account.is_signed_in ? (
        <RecipientForm noteId={noteId} />
      ) : (
        <SignInForm message="Sign in to send this note to someone who uses Tuckleaf." />
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  content: {gap: GAP, paddingHorizontal: MARGIN},
});
