import clamp from 'lodash/clamp';
import Delete from 'lucide-react-native/icons/delete';
import {View} from 'react-native';
import {MAX_FIXED_BOX_FONT_SCALE} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {createThemedStyles} from '../hooks/use_theme';

const DIGIT_ROWS = ['123', '456', '789'];
const MIN_KEY_SIZE = 48;
const MAX_KEY_SIZE = 76;
const ROW_GAP_RATIO = 0.2;
const HEIGHT_IN_KEYS = 4 + 3 * ROW_GAP_RATIO;

/** `extraKey` is an optional `{label, icon, onPress}` to the left of zero. */
export function Keypad({maxHeight, extraKey, disabled, onDigit, onDelete}) {
  const styles = useStyles();
  const keySize = clamp(
    Math.floor(maxHeight / HEIGHT_IN_KEYS),
    MIN_KEY_SIZE,
    MAX_KEY_SIZE,
  );
  const size = {width: keySize, height: keySize, borderRadius: keySize / 2};
  const rowStyle = [styles.row, {gap: keySize / 3}];
  const iconKeyProps = {size: 26, style: size, disabled};

  const renderDigit = digit => (
    <Touchable
      key={digit}
      label={digit}
      disabled={disabled}
      style={[styles.key, size]}
      onPress={() => onDigit(digit)}>
      <Text
        maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}
        style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={{gap: keySize * ROW_GAP_RATIO}}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={rowStyle}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        {extraKey && <IconButton {...extraKey} {...iconKeyProps} />}
        {renderDigit('0')}
        <IconButton
          label="Delete digit"
          icon={Delete}
          onPress={onDelete}
          {...iconKeyProps}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: {flexDirection: 'row', justifyContent: 'flex-end'},
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.isDark ? theme.overlay : theme.surface,
  },
  digit: {fontSize: 28, lineHeight: 34, userSelect: 'none'},
}));
