import {useState} from 'react';
import {View} from 'react-native';
import {parseHexColor} from '../../../theme/colors';
import {MAX_FIXED_BOX_FONT_SCALE, TOUCH_TARGET} from '../../../theme/tokens';
import {AlertText} from '../../controls/alert_text';
import {Text} from '../../controls/text';
import {TextInput} from '../../controls/text_input';
import {createThemedStyles} from '../../hooks/use_theme';

/**
 * Changes the colour as the user types. While the text is not a colour, the one
 * from before the edit applies, so a mistyped "#12345" does not leave "#123".
 */
export function HexField({color, onChange, onFocusChange}) {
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
          <AlertText variant="caption" message="Type a code such as #177F7C." />
        )}
      </View>
      <TextInput
        aria-label="Hex code"
        value={draft.text}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}
        selectTextOnFocus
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
    width: 120,
    minHeight: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: theme.sunken,
    textAlign: 'center',
  },
}));
