import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatAnniversaryCountdown} from '../../rules/anniversaries';
import {formatWallClock} from '../../rules/date_labels';
import {isOverdue} from '../../rules/due_dates';
import {isTodo} from '../../rules/note_types';
import {isRepeating, REPEAT_LABELS} from '../../rules/repeats';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';

/** One line with a note's due date, repetition, progress, tags and alarm. */
export const NoteMeta = observer(function NoteMeta({
  note,
  background,
  suffix,
  fallback,
}) {
  const {now, today} = useStores().app;
  const isNoteOverdue = isOverdue(note, now);
  const color = isNoteOverdue ? background.dangerInk : background.mutedInk;
  const text = [
    note.anniversary && formatAnniversaryCountdown(note.anniversary, today),
    isNoteOverdue && 'Overdue',
    note.dueAt && formatWallClock(note.dueAt, now),
    isRepeating(note) && REPEAT_LABELS[note.repeat],
    note.itemCount > 0 && `${note.checkedCount} of ${note.itemCount}`,
    note.tags.map(tag => `#${tag}`).join(' '),
    suffix,
  ]
    .filter(Boolean)
    .join(' · ');
  const hasAlarm = note.alarmAt !== null && note.alarmAt > now && !note.done;
  // On a to-do, a fallback date would be read as its due date.
  const label = text || (!isTodo(note) && fallback);

  if (!label && !hasAlarm) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Text variant="caption" numberOfLines={1} style={[styles.text, {color}]}>
        {label}
      </Text>
      {isRepeating(note) && <Icon icon={Repeat} size={13} color={color} />}
      {hasAlarm && <Icon icon={Bell} size={13} color={color} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 5},
  text: {flexShrink: 1},
});
