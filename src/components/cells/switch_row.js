import {StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '../hooks/use_theme';
import {ListRow} from './list_row';

/** The whole row is the control, so the touch target is larger than the switch. */
export function SwitchRow({isOn, onChange, ...rowProps}) {
  const theme = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden inert style={styles.decoration}>
          <Switch
            value={isOn}
            trackColor={{false: theme.line, true: theme.accent}}
            thumbColor="white"
            activeThumbColor="white"
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({decoration: {pointerEvents: 'none'}});
