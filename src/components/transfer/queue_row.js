import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {getDisplayTitle} from '../../rules/note_preview';
import {SYNC_TARGET_LABELS} from '../../rules/sync_targets';
import {quoteName} from '../../rules/text_direction';
import {GAP} from '../../theme/tokens';
import {ListRow} from '../cells/list_row';
import {IconButton} from '../controls/icon_button';
import {useStores} from '../hooks/use_stores';

function formatEntry({kind, argument, note}) {
  if (kind === 'sync') {
    return `Sync with ${SYNC_TARGET_LABELS[argument]}`;
  }
  if (kind === 'status') {
    return `Mark an Inbox note as ${argument}`;
  }
  const subject = note ? quoteName(getDisplayTitle(note)) : 'A note';
  return `${subject} to ${argument}`;
}

export const QueueRow = observer(function QueueRow({entry}) {
  const {online, toasts} = useStores();
  const {outbox} = online;
  const label = formatEntry(entry);
  const isSending = outbox.isSending(entry.id);
  return (
    <ListRow
      label={label}
      description={isSending ? 'Sending…' : (entry.failure ?? 'Waiting')}
      trailing={
        <View style={styles.actions}>
          <IconButton
            icon={RefreshCw}
            label={`Retry: ${label}`}
            size={20}
            tone="accent"
            disabled={isSending}
            onPress={() => toasts.reportFailure(outbox.deliverEntry(entry.id))}
          />
          <IconButton
            icon={X}
            label={`Cancel: ${label}`}
            size={20}
            tone="danger"
            disabled={isSending}
            onPress={() => outbox.cancelEntry(entry.id)}
          />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', marginHorizontal: -GAP},
});
