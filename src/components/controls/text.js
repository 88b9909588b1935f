import {Text as NativeText} from 'react-native';
import {getFontStyle} from '../../theme/fonts';
import {TYPOGRAPHY} from '../../theme/tokens';
import {createThemedStyles} from '../hooks/use_theme';

/**
 * `variant` is a key of TYPOGRAPHY, and `tone` the name of a theme colour.
 * `font` is the id of a font that the user chose, which `isBold` applies to.
 */
export function Text({
  variant = 'body',
  tone = 'ink',
  font,
  isBold,
  style,
  ...props
}) {
  const styles = useStyles();
  const fontStyle =
    font &&
    getFontStyle(font, {isBold, fontSize: TYPOGRAPHY[variant].fontSize});
  return (
    <NativeText
      style={[styles[variant], styles[tone], fontStyle, style]}
      {...props}
    />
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
