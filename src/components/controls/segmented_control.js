import {View} from 'react-native';
import {
  MAX_FIXED_BOX_FONT_SCALE,
  RADIUS,
  TOUCH_TARGET,
} from '../../theme/tokens';
import {createThemedStyles} from '../hooks/use_theme';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

/** Each of `options` is `{value, label, icon}`; an icon replaces the label. */
export function SegmentedControl({options, value, onChange, style}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'ink' : 'muted';
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon ? (
                <Icon icon={option.icon} size={20} tone={tone} />
              ) : (
                <Text
                  variant={isSelected ? 'label' : 'caption'}
                  tone={tone}
                  maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: theme.overlay,
  },
  target: {flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: 3},
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.control - 3,
  },
  selected: {
    backgroundColor: theme.surface,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
}));
