import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet, View} from 'react-native';
import {TRASH_RETENTION_DAYS} from '../../rules/limits';
import {quoteName} from '../../rules/text_direction';
import {MARGIN} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {IconButton} from '../controls/icon_button';
import {useStores} from '../hooks/use_stores';
import {CardRow} from '../layout/card_row';
import {ConfirmSheet} from '../sheets/confirm_sheet';
import {IconBadge} from '../style/icon_badge';
import {ListRow} from './list_row';

function formatTimeLeft(deletedAt, neverExpires) {
  if (neverExpires) {
    return 'Kept until you delete it';
  }
  const dayCount =
    TRASH_RETENTION_DAYS - differenceInCalendarDays(Date.now(), deletedAt);
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Last day';
}

export function TrashRow({
  name,
  detail,
  icon,
  color,
  deletedAt,
  neverExpires,
  isFirst,
  isLast,
  onOpen,
  onRestore,
  onPurge,
}) {
  const {sheets} = useStores();

  async function confirmPurge() {
    const isConfirmed = await sheets.open(ConfirmSheet, {
      title: 'Delete forever?',
      message: `${quoteName(name)} will be gone for good. This can’t be undone.`,
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (isConfirmed) {
      onPurge();
    }
  }

  return (
    <CardRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          label={name}
          description={`${formatTimeLeft(deletedAt, neverExpires)} · ${detail}`}
          numberOfLines={2}
          leading={<IconBadge icon={icon} color={color} size={32} />}
          onPress={onOpen}
        />
      </View>
      <IconButton
        icon={RotateCcw}
        label={`Restore ${name}`}
        size={20}
        tone="accent"
        onPress={onRestore}
      />
      <IconButton
        icon={Trash}
        label={`Delete forever: ${name}`}
        size={20}
        tone="danger"
        onPress={confirmPurge}
      />
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
  // The Restore button has its own padding, so it overlaps the row's.
  summary: {flex: 1, marginRight: -MARGIN},
});
