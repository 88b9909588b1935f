import {TextInput, View} from 'react-native';
import {RADIUS, TOUCH_TARGET, TYPOGRAPHY} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../hooks/use_theme';

/** A compact input for the find bar; children follow the text. */
export function FindInput({label, children, ...inputProps}) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        blurOnSubmit={false}
        placeholder={label}
        placeholderTextColor={theme.muted}
        selectionColor={theme.accent}
        style={styles.input}
        {...inputProps}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    backgroundColor: theme.sunken,
  },
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    color: theme.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
