import {useRef} from 'react';
import {NEW_PASSWORD_FORM_SCHEMA} from '../../rules/backup_password';
import {Button} from '../controls/button';
import {PasswordField} from '../controls/password_field';
import {useForm} from '../hooks/use_form';
import {FormSheet} from '../sheets/form_sheet';
import {useCloseSheet} from '../sheets/sheet_context';

/** Resolves to the password of a new backup. */
export function NewPasswordSheet() {
  const closeSheet = useCloseSheet();
  const confirmationRef = useRef(null);
  const form = useForm({
    schema: NEW_PASSWORD_FORM_SCHEMA,
    initialValues: {password: '', confirmation: ''},
    onSubmit: ({password}) => closeSheet(password),
  });
  return (
    <FormSheet
      title="Protect this backup"
      message="It holds notes that are behind a passcode. Keep its password somewhere safe: without it, nobody can open the backup.">
      <PasswordField
        form={form}
        label="Backup password"
        autoFocus
        autoComplete="new-password"
        enterKeyHint="next"
        onSubmitEditing={() => confirmationRef.current.focus()}
      />
      <PasswordField
        ref={confirmationRef}
        form={form}
        name="confirmation"
        label="Repeat password"
        autoComplete="new-password"
        onSubmitEditing={form.submitForm}
      />
      <Button label="Continue" onPress={form.submitForm} />
    </FormSheet>
  );
}
