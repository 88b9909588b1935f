import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../hooks/use_theme';

export function Card({style, ...props}) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(theme => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: RADIUS.card,
    backgroundColor: theme.surface,
  },
}));
