import Slider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';
import {MAX_FONT_SIZE, MIN_FONT_SIZE} from '../../../rules/limits';
import {getFontStyle} from '../../../theme/fonts';
import {MARGIN, TOUCH_TARGET} from '../../../theme/tokens';
import {iconButtonStyles} from '../../controls/icon_button';
import {Text} from '../../controls/text';
import {Touchable} from '../../controls/touchable';
import {useTheme} from '../../hooks/use_theme';

export function FontSizeSlider({font, fontSize, onChange}) {
  const theme = useTheme();

  const renderStepButton = (label, nextSize, sampleSize) => (
    <Touchable
      label={label}
      disabled={nextSize < MIN_FONT_SIZE || nextSize > MAX_FONT_SIZE}
      style={iconButtonStyles.target}
      onPress={() => onChange(nextSize)}>
      <Text
        allowFontScaling={false}
        style={[styles.sample, getFontStyle(font, {fontSize: sampleSize})]}>
        A
      </Text>
    </Touchable>
  );

  return (
    <View style={[styles.row, {borderColor: theme.line}]}>
      {renderStepButton('Smaller text', fontSize - 1, 13)}
      <Slider
        accessibilityLabel="Text size"
        aria-valuemin={MIN_FONT_SIZE}
        aria-valuemax={MAX_FONT_SIZE}
        aria-valuenow={fontSize}
        minimumValue={MIN_FONT_SIZE}
        maximumValue={MAX_FONT_SIZE}
        step={1}
        value={fontSize}
        tapToSeek
        minimumTrackTintColor={theme.accent}
        maximumTrackTintColor={theme.line}
        thumbTintColor={theme.accent}
        style={styles.slider}
        onValueChange={value => onChange(Math.round(value))}
      />
      {renderStepButton('Larger text', fontSize + 1, 24)}
      <Text variant="label" aria-hidden style={styles.value}>
        {fontSize}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingRight: MARGIN,
    borderTopWidth: 1,
  },
  sample: {lineHeight: 32},
  slider: {flex: 1, height: TOUCH_TARGET},
  value: {minWidth: 20, textAlign: 'right', fontVariant: ['tabular-nums']},
});
