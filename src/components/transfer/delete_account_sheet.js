import {PASSWORD_SCHEMA} from '../../rules/account_forms';
import {AlertText} from '../controls/alert_text';
import {Button} from '../controls/button';
import {PasswordField} from '../controls/password_field';
import {useStores} from '../hooks/use_stores';
import {FormSheet} from '../sheets/form_sheet';
import {useCloseSheet} from '../sheets/sheet_context';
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
    <FormSheet
      title="Delete your account?"
      message="This removes your Inbox, your cloud connections, and notes that you sent but no one has imported yet. The notes on this phone stay.">
      <PasswordField form={form} />
      <AlertText message={form.status} />
      <Button
        label="Delete forever"
        variant="destructive"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button label="Cancel" variant="secondary" onPress={() => closeSheet()} />
    </FormSheet>
  );
}
