import Bell from 'lucide-react-native/icons/bell';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatAnniversary} from '../../rules/anniversaries';
import {isOverdue} from '../../rules/due_dates';
import {formatRelativeToDay} from '../../rules/note_schedule';
import {isTodo} from '../../rules/note_types';
import {isRepeating, REPEAT_LABELS} from '../../rules/repeats';
import {GAP} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {CardRow} from '../layout/card_row';
import {NoteTitle} from '../notes/note_title';
import {SwipeableNoteRow} from '../notes/swipeable_note_row';
import {useNoteStyle} from '../style/use_item_style';
import {DiaryIcons} from './diary_icons';
import {getKindColor, ITEM_KINDS} from './item_kinds';

function listScheduleLabels(note, date, now) {
  const {alarmAt, dueAt, kind} = note;
  return [
    kind === 'anniversary' && formatAnniversary(note.anniversary),
    isOverdue(note, now) && 'Overdue',
    dueAt && formatRelativeToDay(dueAt, date, now),
    isRepeating(note) && REPEAT_LABELS[note.repeat],
    alarmAt &&
      alarmAt !== dueAt &&
      `Alarm ${formatRelativeToDay(alarmAt, date, now)}`,
  ];
}

/** A note in the Calendar's list for `date`. */
export const DayRow = observer(function DayRow({
  note,
  date,
  isFirst,
  isLast,
  onOpenMenu,
}) {
  const {app, folders} = useStores();
  const noteStyle = useNoteStyle(note);
  const {background} = noteStyle;
  const color = isOverdue(note, app.now)
    ? background.dangerInk
    : background.mutedInk;
  const labels = [
    ...listScheduleLabels(note, date, app.now),
    folders.getFolder(note.folderId)?.name,
  ];
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <SwipeableNoteRow
        note={note}
        noteStyle={noteStyle}
        onOpenMenu={onOpenMenu}
        trailing={
          <DiaryIcons
            mood={note.mood}
            weather={note.weather}
            color={background.mutedInk}
          />
        }>
        <View style={styles.row}>
          {!isTodo(note) && (
            <Icon
              icon={note.kind === 'todo' ? Bell : ITEM_KINDS[note.kind].icon}
              color={getKindColor(note.kind, background)}
            />
          )}
          <View style={styles.labels}>
            <NoteTitle
              note={note}
              noteStyle={noteStyle}
              isBold={false}
              numberOfLines={2}
            />
            <Text variant="caption" numberOfLines={1} style={{color}}>
              {labels.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </View>
      </SwipeableNoteRow>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  labels: {flex: 1, gap: 1},
});
