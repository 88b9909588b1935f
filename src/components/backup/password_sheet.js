import {PASSWORD_FORM_SCHEMA} from '../../rules/backup_password';
import {getUserMessage} from '../../rules/user_error';
import {Button} from '../controls/button';
import {useForm} from '../hooks/use_form';
import {useCloseSheet} from '../sheets/sheet_context';
import {MessageSheet} from './message_sheet';
import {PasswordField} from './password_field';

/** Resolves to the result of `onSubmit(password)`, and stays open if it fails. */
export function PasswordSheet({onSubmit}) {
  const closeSheet = useCloseSheet();
  const form = useForm({
    schema: PASSWORD_FORM_SCHEMA,
    initialValues: {password: ''},
    onSubmit: ({password}, {setFieldError}) =>
      onSubmit(password).then(closeSheet, error =>
        setFieldError('password', getUserMessage(error)),
      ),
  });
  return (
    <MessageSheet
      title="This backup has a password"
      message="Enter the one that was chosen when the backup was made.">
      <PasswordField
        form={form}
        name="password"
        label="Backup password"
        autoComplete="current-password"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label="Continue"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </MessageSheet>
  );
}
