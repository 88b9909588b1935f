import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {parseHexColor} from '../../../theme/colors';
import {TOUCH_TARGET, TYPOGRAPHY} from '../../../theme/tokens';
import {Text} from '../../controls/text';
import {createThemedStyles, useTheme} from '../../hooks/use_theme';

/**
 * Changes the colour as the user types. While the text is not a colour, the one
 * from before the edit applies, so a mistyped "#12345" does not leave "#123".
 */
export function HexField({color, onChange, onFocusChange}) {
  const theme = useTheme();
  const styles = useStyles();
  // A draft belongs to one colour, so choosing another one discards it.
  const [lastDraft, setDraft] = useState(null);
  const draft =
    lastDraft?.color === color
      ? lastDraft
      : {text: color, color, initialColor: color};

  function handleChangeText(text) {
    const nextColor = parseHexColor(text) ?? draft.initialColor;
    setDraft({text, color: nextColor, initialColor: draft.initialColor});
    if (nextColor !== color) {
      onChange(nextColor);
    }
  }

  function handleBlur() {
    setDraft(parseHexColor(draft.text) ? null : {...draft, isInvalid: true});
    onFocusChange(false);
  }

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="label" tone="muted" role="heading">
          Your own colour
        </Text>
        {draft.isInvalid && (
          <Text variant="caption" tone="danger" role="alert">
            Type a code such as #177F7C.
          </Text>
        )}
      </View>
      <TextInput
        aria-label="Hex code"
        value={draft.text}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        selectTextOnFocus
        selectionColor={theme.accent}
        style={styles.input}
        onChangeText={handleChangeText}
        onFocus={() => onFocusChange(true)}
        onBlur={handleBlur}
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8},
  labels: {flex: 1},
  input: {
    ...TYPOGRAPHY.input,
    width: 120,
    minHeight: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: theme.sunken,
    color: theme.ink,
    outlineColor: theme.accent,
    textAlign: 'center',
  },
}));
