import {TextField} from './text_field';

/** A TextField that is bound to the field `name` of a useForm result. */
export function FormField({form, name, ...props}) {
  return (
    <TextField
      value={form.values[name]}
      error={form.touched[name] && form.errors[name]}
      onChangeText={form.handleChange(name)}
      {...props}
    />
  );
}
