import {Circle, G, Path, Text} from 'react-native-svg';
import {projectPosition} from '../../rules/map/geometry.mjs';
import {toScreenPoint} from '../../rules/sketch/view';
import {MAP_COLORS, MAP_FONTS} from './map_style';

// The tip is at the origin.
const PIN_PATH = 'M0 0C-4-8-12-14-12-23a12 12 0 0 1 24 0C12-14 4-8 0 0Z';

export function PinMarker({pin, view}) {
  const [x, y] = toScreenPoint(view, projectPosition(pin));
  const labelProps = {
    y: -43,
    textAnchor: 'middle',
    fontSize: 15,
    fontFamily: MAP_FONTS.strong,
    children: pin.label,
  };
  return (
    <G transform={`translate(${x.toFixed(1)} ${y.toFixed(1)})`}>
      <Path
        d={PIN_PATH}
        fill={MAP_COLORS.pin}
        stroke={MAP_COLORS.halo}
        strokeWidth={1.5}
      />
      <Circle cy={-23} r={4.5} fill={MAP_COLORS.halo} />
      <Text
        {...labelProps}
        stroke={MAP_COLORS.halo}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <Text {...labelProps} fill={MAP_COLORS.pin} />
    </G>
  );
}
