import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SIGN_IN_SCHEMA, SIGN_UP_SCHEMA} from '../../rules/account_forms';
import {GAP} from '../../theme/tokens';
import {Button} from '../controls/button';
import {FormField} from '../controls/form_field';
import {SegmentedControl} from '../controls/segmented_control';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {FailureText} from './failure_text';
import {HANDLE_FIELD_PROPS, PASSWORD_FIELD_PROPS} from './field_props';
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
  const passwordProps = {
    ...PASSWORD_FIELD_PROPS,
    ...(isSignUp && {autoComplete: 'new-password'}),
    form,
  };

  function changeMode(newMode) {
    form.resetForm({values: form.values});
    setMode(newMode);
  }

  return (
    <View style={styles.form}>
      <Text tone="muted">{message}</Text>
      <SegmentedControl options={MODES} value={mode} onChange={changeMode} />
      <FormField
        {...HANDLE_FIELD_PROPS}
        form={form}
        label="Handle"
        autoComplete="username"
      />
      <FormField
        {...passwordProps}
        onSubmitEditing={isSignUp ? undefined : form.submitForm}
      />
      {isSignUp && (
        <>
          <FormField
            {...passwordProps}
            name="repeatedPassword"
            label="Repeat password"
            onSubmitEditing={form.submitForm}
          />
          <Text variant="caption" tone="muted">
            People send you notes by your handle. Keep your password safe: it
            cannot be reset.
          </Text>
        </>
      )}
      <FailureText message={form.status} />
      <Button
        label={isSignUp ? 'Create account' : 'Sign in'}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({form: {gap: GAP}});
