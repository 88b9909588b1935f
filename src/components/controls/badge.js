import {View} from 'react-native';
import {MAX_FIXED_BOX_FONT_SCALE} from '../../theme/tokens';
import {createThemedStyles} from '../hooks/use_theme';
import {Text} from './text';

export function Badge({count, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="label"
        tone="onDanger"
        maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  badge: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 99,
    backgroundColor: theme.danger,
  },
}));
