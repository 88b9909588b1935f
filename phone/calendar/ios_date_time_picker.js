import DateTimePicker from '@react-native-community/datetimepicker';
import {useTheme} from '../../src/components/hooks/use_theme';
import {buildPickerProps} from './picker_props';

export function IosDateTimePicker({label, ...props}) {
  const theme = useTheme();
  return (
    <DateTimePicker
      {...buildPickerProps(props)}
      accessibilityLabel={label}
      display="compact"
      accentColor={theme.accent}
      themeVariant={theme.isDark ? 'dark' : 'light'}
    />
  );
}
