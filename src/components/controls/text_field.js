import {TextInput, View} from 'react-native';
import {RADIUS, TYPOGRAPHY} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../hooks/use_theme';
import {Text} from './text';

/** A labelled input with its validation `error` beneath it. */
export function TextField({label, error, style, ...inputProps}) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="caption" tone="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.muted}
        selectionColor={theme.accent}
        style={[styles.input, Boolean(error) && styles.invalidInput]}
        {...inputProps}
      />
      {Boolean(error) && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  field: {gap: 4},
  input: {
    ...TYPOGRAPHY.input,
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: RADIUS.control,
    backgroundColor: theme.surface,
    color: theme.ink,
    outlineColor: theme.accent,
  },
  invalidInput: {borderColor: theme.danger},
}));
