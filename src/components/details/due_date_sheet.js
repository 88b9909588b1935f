import Sun from 'lucide-react-native/icons/sun';
import {observer} from 'mobx-react';
import {buildDueChanges, suggestDateTime} from '../../rules/note_schedule';
import {
  addWallDays,
  getDatePart,
  getTimePart,
  joinWallClock,
} from '../../rules/wall_clock';
import {SwitchRow} from '../cells/switch_row';
import {Chip} from '../controls/chip';
import {useStores} from '../hooks/use_stores';
import {ChipGroup} from './chip_group';
import {DetailSheet} from './detail_sheet';
import {PickerRow} from './picker_row';

const SHORTCUT_DAY_COUNTS = {Today: 0, Tomorrow: 1, 'In a week': 7};

export const DueDateSheet = observer(function DueDateSheet({
  note,
  onChange,
  onFinish,
}) {
  const {now, today} = useStores().app;
  const date = getDatePart(note.dueAt);
  const time = getTimePart(note.dueAt);
  const setDueAt = dueAt => onChange(buildDueChanges(note, dueAt));

  function setAllDay(isAllDay) {
    const suggestedTime = getTimePart(suggestDateTime(date, now));
    setDueAt(joinWallClock(date, isAllDay ? null : suggestedTime));
  }

  return (
    <DetailSheet
      title="Due date"
      onRemove={() => onFinish(buildDueChanges(note, null))}>
      <ChipGroup>
        {Object.entries(SHORTCUT_DAY_COUNTS).map(([label, dayCount]) => {
          const shortcutDate = addWallDays(today, dayCount);
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={shortcutDate === date}
              onPress={() => setDueAt(joinWallClock(shortcutDate, time))}
            />
          );
        })}
      </ChipGroup>
      <PickerRow mode="date" wallClock={note.dueAt} onChange={setDueAt} />
      <SwitchRow
        label="All day"
        icon={Sun}
        isOn={time === null}
        onChange={setAllDay}
      />
      {time !== null && (
        <PickerRow mode="time" wallClock={note.dueAt} onChange={setDueAt} />
      )}
    </DetailSheet>
  );
});
