import {FormField} from '../controls/form_field';

export function PasswordField(props) {
  return (
    <FormField
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
