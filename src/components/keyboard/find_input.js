import {View} from 'react-native';
import {RADIUS, TOUCH_TARGET} from '../../theme/tokens';
import {TextInput} from '../controls/text_input';
import {createThemedStyles} from '../hooks/use_theme';

/** A compact input for the find bar; children follow the text. */
export function FindInput({label, children, ...inputProps}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        isInline
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        blurOnSubmit={false}
        placeholder={label}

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
    minHeight: TOUCH_TARGET,
  },
}));
