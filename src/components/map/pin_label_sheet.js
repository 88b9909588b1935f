import * as v from 'valibot';
import {isWithinLength} from '../../rules/graphemes';
import {Button} from '../controls/button';
import {FormField} from '../controls/form_field';
import {useForm} from '../hooks/use_form';
import {FormSheet} from '../sheets/form_sheet';
import {useCloseSheet} from '../sheets/sheet_context';

const MAX_PIN_LABEL_LENGTH = 40;

const LabelSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    label => isWithinLength(label, MAX_PIN_LABEL_LENGTH),
    `A label can have up to ${MAX_PIN_LABEL_LENGTH} characters.`,
  ),
);
const FormSchema = v.object({label: LabelSchema});

/** Labels the pin while the user types, so that a dismissal loses nothing. */
export function PinLabelSheet({sketch}) {
  const closeSheet = useCloseSheet();
  const form = useForm({
    schema: FormSchema,
    initialValues: {label: sketch.pin.label},
    onSubmit: () => closeSheet(),
  });

  function changeLabel(text) {
    form.setFieldTouched('label', true, false);
    form.setFieldValue('label', text);
    const {success, output} = v.safeParse(LabelSchema, text);
    if (success) {
      sketch.setPinLabel(output);
    }
  }

  return (
    <FormSheet title="Pin">
      <FormField
        form={form}
        name="label"
        label="Pin label"
        autoFocus
        enterKeyHint="done"
        onChangeText={changeLabel}
        onSubmitEditing={form.submitForm}
      />
      <Button label="Done" onPress={form.submitForm} />
    </FormSheet>
  );
}
