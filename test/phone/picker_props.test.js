import {buildPickerProps} from '../../phone/calendar/picker_props';

test.each([
  ['date', '2027-03-14'],
  ['time', '00:00'],
  ['time', '02:30'],
])('confirming the %s picker at %s returns the same value', (mode, value) => {
  const onChange = jest.fn();
  const props = buildPickerProps({mode, value, onChange});
  props.onValueChange({}, props.value);
  expect(onChange).toHaveBeenCalledWith(value);
});
