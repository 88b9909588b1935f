import Check from 'lucide-react-native/icons/check';
import {memo} from 'react';
import {getPalette} from '../../../theme/palette';
import {TOUCH_TARGET} from '../../../theme/tokens';
import {Icon} from '../../controls/icon';
import {createThemedStyles, useTheme} from '../../hooks/use_theme';
import {Choice} from './choice';
import {SelectionRing} from './selection_ring';

const SWATCH_RADIUS = TOUCH_TARGET / 2;

export const ColorSwatch = memo(function ColorSwatch({
  name,
  color,
  isChecked,
  onChoose,
}) {
  const {isDark} = useTheme();
  const styles = useStyles();
  const palette = isChecked && getPalette(color, isDark);
  return (
    <Choice
      label={name}
      isChecked={isChecked}
      style={[styles.swatch, {backgroundColor: color}]}
      onPress={() => onChoose(color)}>
      {isChecked && (
        <>
          <SelectionRing radius={SWATCH_RADIUS} color={palette.shade} />
          <Icon icon={Check} color={palette.onBase} />
        </>
      )}
    </Choice>
  );
});

const useStyles = createThemedStyles(theme => ({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SWATCH_RADIUS,
    // Outlines a colour that is close to the sheet's own.
    boxShadow: `inset 0 0 0 1px ${theme.overlay}`,
  },
}));
