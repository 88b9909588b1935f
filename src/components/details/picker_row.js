import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {getDatePart, getTimePart, joinWallClock} from '../../rules/wall_clock';
import {ListRow} from '../cells/list_row';
import {useStores} from '../hooks/use_stores';

const MODES = {
  date: {label: 'Date', icon: Calendar},
  time: {label: 'Time', icon: Clock},
};

/** Edits the date or the time of `wallClock`, and keeps the other part. */
export function PickerRow({mode, wallClock, onChange}) {
  const {DateTimePicker} = useStores().services;
  const {label, icon} = MODES[mode];
  const parts = {date: getDatePart(wallClock), time: getTimePart(wallClock)};

  function changePart(value) {
    const {date, time} = {...parts, [mode]: value};
    onChange(joinWallClock(date, time));
  }

  return (
    <ListRow
      label={label}
      icon={icon}
      trailing={
        <DateTimePicker
          label={label}
          mode={mode}
          value={parts[mode]}
          onChange={changePart}
        />
      }
    />
  );
}
