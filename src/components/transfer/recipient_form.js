import Send from 'lucide-react-native/icons/send';
import {useEffect, useState} from 'react';
import {RECIPIENT_SCHEMA} from '../../rules/account_forms';
import {getUserMessage} from '../../rules/user_error';
import {formatSize} from '../../utils/format_size';
import {AlertText} from '../controls/alert_text';
import {Button} from '../controls/button';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {useCloseSheet} from '../sheets/sheet_context';
import {HandleField} from './handle_field';
import {useServerForm} from './use_server_form';

export function RecipientForm({noteId}) {
  const {transfers} = useStores().online;
  const closeSheet = useCloseSheet();
  const [size, setSize] = useState({});
  const form = useServerForm({
    schema: RECIPIENT_SCHEMA,
    initialValues: {handle: ''},
    async onSubmit({handle}) {
      await transfers.sendNote(noteId, handle);
      closeSheet(true);
    },
  });

  useEffect(() => {
    transfers.measureNote(noteId).then(
      byteCount => setSize({byteCount}),
      error => setSize({failure: getUserMessage(error)}),
    );
  }, [noteId, transfers]);

  if (size.failure) {
    return (
      <>
        <AlertText message={size.failure} />
        <Button label="OK" variant="secondary" onPress={() => closeSheet()} />
      </>
    );
  }
  return (
    <>
      <HandleField
        form={form}
        label="Recipient’s handle"
        autoFocus
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <Text variant="caption" tone="muted">
        They get their own copy of the note as it is now
        {size.byteCount ? ` (${formatSize(size.byteCount)}).` : '.'}
      </Text>
      <AlertText message={form.status} />
      <Button
        label="Send"
        icon={Send}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
