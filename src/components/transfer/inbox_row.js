import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatTimestamp} from '../../rules/date_labels';
import {quoteName} from '../../rules/text_direction';
import {GAP, MARGIN} from '../../theme/tokens';
import {formatSize} from '../../utils/format_size';
import {Button} from '../controls/button';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {Card} from '../layout/card';
import {ConfirmSheet} from '../sheets/confirm_sheet';
import {FolderPickerSheet} from '../sheets/folder_picker_sheet';

export const InboxRow = observer(function InboxRow({transfer}) {
  const {app, online, sheets, toasts} = useStores();
  const {id, fromUser, createdAt, byteCount} = transfer;
  const title = transfer.title || 'Untitled';
  const isBusy = online.inbox.isBusy(id);

  async function importNote() {
    const folderId = await sheets.open(FolderPickerSheet, {
      title: 'Import into',
    });
    if (folderId && (await online.inbox.importTransfer(id, folderId))) {
      toasts.show('Note imported');
    }
  }

  async function confirmDiscard() {
    const isConfirmed = await sheets.open(ConfirmSheet, {
      title: 'Discard this note?',
      message: `${quoteName(title)} will be gone unless ${fromUser} sends it again.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await online.inbox.discardTransfer(id);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {[
            `From ${fromUser}`,
            formatTimestamp(createdAt, app.now),
            formatSize(byteCount),
          ].join(' · ')}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label="Discard"
          aria-label={`Discard ${title}`}
          variant="secondary"
          disabled={isBusy}
          style={styles.button}
          onPress={confirmDiscard}
        />
        <Button
          label="Import"
          aria-label={`Import ${title}`}
          isBusy={isBusy}
          style={styles.button}
          onPress={importNote}
        />
      </View>
    </Card>
  );
});

// The buttons sit beside the summary if there is room, and else wrap below it.
const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: GAP,
    marginBottom: GAP,
    padding: MARGIN,
  },
  summary: {flexGrow: 10, flexShrink: 1, flexBasis: 240, gap: 2},
  actions: {flexGrow: 1, flexDirection: 'row', gap: GAP},
  button: {flexGrow: 1},
});
