import {Text as NativeText} from 'react-native';
import {TYPOGRAPHY} from '../../theme/tokens';
import {createThemedStyles} from '../hooks/use_theme';

/** `variant` is a key of TYPOGRAPHY, and `tone` the name of a theme colour. */
export function Text({variant = 'body', tone = 'ink', style, ...props}) {
  const styles = useStyles();
  return (
    <NativeText style={[styles[variant], styles[tone], style]} {...props} />
  );
}

const useStyles = createThemedStyles(theme => ({
  ...TYPOGRAPHY,
  ink: {color: theme.ink},
  muted: {color: theme.muted},
  accent: {color: theme.accent},
  danger: {color: theme.danger},
  onAccent: {color: theme.onAccent},
  onDanger: {color: theme.onDanger},
  sticky: {color: theme.sticky},
  onSticky: {color: theme.onSticky},
}));
