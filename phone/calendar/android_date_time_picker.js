import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect} from 'react';
import {Button} from '../../src/components/controls/button';
import {formatWallDate} from '../../src/rules/date_labels';
import {buildPickerProps} from './picker_props';

/** Android's picker is a dialog, so the view is a button that opens it. */
export function AndroidDateTimePicker({label, ...props}) {
  const {mode, value} = props;
  const text =
    mode === 'date' ? formatWallDate(value, 'EEE d MMM yyyy') : value;

  // The dialog must not stay open above a lock screen.
  useEffect(() => () => DateTimePickerAndroid.dismiss(mode), [mode]);

  return (
    <Button
      label={text}
      aria-label={`${label}, ${text}`}
      variant="secondary"
      onPress={() =>
        DateTimePickerAndroid.open({...buildPickerProps(props), is24Hour: true})
      }
    />
  );
}
