import {FormField} from '../controls/form_field';

export function HandleField(props) {
  return (
    <FormField
      name="handle"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
