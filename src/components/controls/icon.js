import {memo} from 'react';
import {useTheme} from '../hooks/use_theme';

/** `icon` is a component from lucide-react-native/icons/. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  tone = 'ink',
  color,
}) {
  const theme = useTheme();
  return <Glyph size={size} color={color ?? theme[tone]} aria-hidden />;
});
