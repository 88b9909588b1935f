import {View} from 'react-native';
import {GAP} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {createThemedStyles} from '../hooks/use_theme';
import {useWindowLayout} from '../hooks/use_window_layout';

/** Explains an empty, failed or denied state; children are its buttons. */
export function EmptyState({icon, illustration, title, message, children}) {
  const styles = useStyles();
  const {isLandscape, isShort} = useWindowLayout();
  const hasRoomForIcon = !(isLandscape && isShort);
  return (
    <View style={styles.container}>
      {illustration}
      {icon && hasRoomForIcon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={28} tone="accent" />
        </View>
      )}
      <Text variant="title" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text tone="muted" style={styles.text}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  container: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 20,
    paddingVertical: 28,
  },
  iconCircle: {
    padding: 18,
    borderRadius: 99,
    backgroundColor: theme.accentTint,
  },
  text: {textAlign: 'center'},
}));
