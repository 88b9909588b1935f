import {PASSWORD_FORM_SCHEMA} from '../../rules/backup_password';
import {getUserMessage} from '../../rules/user_error';
import {Button} from '../controls/button';
import {PasswordField} from '../controls/password_field';
import {useForm} from '../hooks/use_form';
import {FormSheet} from '../sheets/form_sheet';
import {useCloseSheet} from '../sheets/sheet_context';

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
    <FormSheet
      title="This backup has a password"
      message="Enter the one that was chosen when the backup was made.">
      <PasswordField
        form={form}
        label="Backup password"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <Button
        label="Continue"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </FormSheet>
  );
}
