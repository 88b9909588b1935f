import Svg, {Path, Rect} from 'react-native-svg';
import {LIGHT_THEME} from '../../theme/tokens';

export function AppLogo({size = 72}) {
  const {accent, canvas, sticky} = LIGHT_THEME;
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={accent} />
      <Path d="M38 62C30 38 46 18 72 16c4 24-6 44-28 48z" fill={sticky} />
      <Path
        d="M41 64c5-14 11-24 21-36"
        fill="none"
        stroke={accent}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M18 53a5 5 0 0 1 6.5-4.8L48 57l23.5-8.8A5 5 0 0 1 78 53v19a8 8 0 0 1-8 8H26a8 8 0 0 1-8-8z"
        fill={canvas}
      />
    </Svg>
  );
}
