import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SIGN_IN_SCHEMA, SIGN_UP_SCHEMA} from '../../rules/account_forms';
import {GAP} from '../../theme/tokens';
import {AlertText} from '../controls/alert_text';
import {Button} from '../controls/button';
import {PasswordField} from '../controls/password_field';
import {SegmentedControl} from '../controls/segmented_control';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {HandleField} from './handle_field';
import {useServerForm} from './use_server_form';

const MODES = [
  {value: 'signIn', label: 'I have an account'},
  {value: 'signUp', label: 'New account'},
];

const INITIAL_VALUES = {handle: '', password: '', repeatedPassword: ''};

/** Signs in or creates an account. `message` says what the account is for. */
export function SignInForm({message}) {
  const {account} = useStores().online;
  const [mode, setMode] = useState('signIn');
  const isSignUp = mode === 'signUp';
  const submitCredentials = isSignUp ? account.signUp : account.signIn;
  const form = useServerForm({
    schema: isSignUp ? SIGN_UP_SCHEMA : SIGN_IN_SCHEMA,
    initialValues: INITIAL_VALUES,
    onSubmit: ({handle, password}) => submitCredentials({handle, password}),
  });

  function changeMode(newMode) {
    form.resetForm({values: form.values});
    setMode(newMode);
  }

  return (
    <View style={styles.form}>
      <Text tone="muted">{message}</Text>
      <SegmentedControl options={MODES} value={mode} onChange={changeMode} />
      <HandleField form={form} label="Handle" autoComplete="username" />
      <PasswordField
        form={form}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        onSubmitEditing={isSignUp ? undefined : form.submitForm}
      />
      {isSignUp && (
        <>
          <PasswordField
            form={form}
            autoComplete="new-password"
            name="repeatedPassword"
            label="Repeat password"
            onSubmitEditing={form.submitForm}
          />
          <Text variant="caption" tone="muted">
            People send you notes by your handle. Keep your password safe: it
            can’t be reset.
          </Text>
        </>
      )}
      <AlertText message={form.status} />
      <Button
        label={isSignUp ? 'Create account' : 'Sign in'}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({form: {gap: GAP}});
