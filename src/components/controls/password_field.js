import {FormField} from './form_field';

export function PasswordField(props) {
  return (
    <FormField
      name="password"
      label="Password"
      secureTextEntry
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      {...props}
    />
  );
}
