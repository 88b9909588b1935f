import * as v from 'valibot';
import {normalizeText} from '../../rules/html/text_to_html';
import {parseLinkAddress} from '../../rules/text_links';
import {Button} from '../controls/button';
import {FormField} from '../controls/form_field';
import {useForm} from '../hooks/use_form';
import {FormSheet} from '../sheets/form_sheet';
import {useCloseSheet} from '../sheets/sheet_context';

const LINK_SCHEMA = v.object({
  address: v.pipe(
    v.string(),
    v.trim(),
    v.check(
      address => parseLinkAddress(address) !== null,
      'Enter a web address, an e-mail address or a phone number.',
    ),
  ),
  text: v.pipe(v.string(), v.transform(normalizeText), v.trim()),
});

/** Resolves to `{href, text}`. */
export function LinkSheet({href, needsText}) {
  const closeSheet = useCloseSheet();
  const form = useForm({
    schema: LINK_SCHEMA,
    initialValues: {address: href ?? '', text: ''},
    onSubmit: ({address, text}) =>
      closeSheet({href: parseLinkAddress(address), text: text || address}),
  });
  return (
    <FormSheet title={href ? 'Edit link' : 'Add a link'}>
      <FormField
        form={form}
        name="address"
        label="Address"
        placeholder="example.com"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        inputMode="url"
        onSubmitEditing={form.submitForm}
      />
      {needsText && (
        <FormField
          form={form}
          name="text"
          label="Text to show"
          placeholder="Optional"
          onSubmitEditing={form.submitForm}
        />
      )}
      <Button label="Save link" onPress={form.submitForm} />
    </FormSheet>
  );
}
