import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../hooks/use_theme';
import {AlertText} from './alert_text';
import {Text} from './text';
import {TextInput} from './text_input';

/** A labelled input with its validation `error` beneath it. */
export function TextField({label, error, style, ...inputProps}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="caption" tone="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}

        style={[styles.input, Boolean(error) && styles.invalidInput]}
        {...inputProps}
      />
      <AlertText variant="caption" message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  field: {gap: 4},
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: RADIUS.control,
    backgroundColor: theme.surface,
  },
  invalidInput: {borderColor: theme.danger},
}));
