import {
  getTimePart,
  joinWallClock,
  parseWallClock,
  toWallDate,
  toWallDateTime,
} from '../../src/rules/wall_clock';

// No time zone changed its offset on this day, so every time of it exists.
const REFERENCE_DATE = '2001-01-15';

/** Converts the DateTimePicker service's props to the library's. */
export function buildPickerProps({mode, value, onChange}) {
  const isDate = mode === 'date';
  return {
    mode,
    value: parseWallClock(
      isDate ? value : joinWallClock(REFERENCE_DATE, value),
    ),
    onValueChange: (event, date) =>
      onChange(isDate ? toWallDate(date) : getTimePart(toWallDateTime(date))),
  };
}
