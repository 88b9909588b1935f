import {StyleSheet} from 'react-native';
import {PASSWORD_SCHEMA} from '../../rules/account_forms';
import {GAP, MARGIN} from '../../theme/tokens';
import {Button} from '../controls/button';
import {FormField} from '../controls/form_field';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {Sheet} from '../sheets/sheet';
import {useCloseSheet} from '../sheets/sheet_context';
import {FailureText} from './failure_text';
import {PASSWORD_FIELD_PROPS} from './field_props';
import {useServerForm} from './use_server_form';

export function DeleteAccountSheet() {
  const {online, toasts} = useStores();
  const closeSheet = useCloseSheet();
  const form = useServerForm({
    schema: PASSWORD_SCHEMA,
    initialValues: {password: ''},
    async onSubmit({password}) {
      await online.account.deleteAccount(password);
      toasts.show('Account deleted');
      closeSheet(true);
    },
  });
  return (
    <Sheet title="Delete your account?" contentStyle={styles.content}>
      <Text tone="muted">
        This removes your Inbox, your cloud connections, and notes that you sent
        but no one has imported yet. The notes on this phone stay.
      </Text>
      <FormField {...PASSWORD_FIELD_PROPS} form={form} />
      <FailureText message={form.status} />
      <Button
        label="Delete forever"
        variant="destructive"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button label="Cancel" variant="secondary" onPress={() => closeSheet()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: GAP, paddingHorizontal: MARGIN},
});
