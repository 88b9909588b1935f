import {memo} from 'react';
import {Path, Rect, Text} from 'react-native-svg';
import {TOWN_FONT_SIZE, TOWN_LABEL_OFFSET} from '../../rules/map/geometry.mjs';
import {getShapeTransform} from '../../rules/sketch/view';
import {MAP_COLORS, MAP_FONTS, MAP_LAYERS} from './map_style';

const TOWN_DOT_DIAMETER = 4.5;

/** Water, land, borders and towns, as children of an Svg. */
export const BaseMap = memo(function BaseMap({scene: {view, tiles, towns}}) {
  return (
    <>
      <Rect width="100%" height="100%" fill={MAP_COLORS.water} />
      {MAP_LAYERS.map(({name, fill = 'none', stroke, width = 0}) =>
        tiles
          .filter(tile => tile[name])
          .map(tile => (
            <Path
              key={tile.key}
              d={tile[name]}
              transform={getShapeTransform(view, tile)}
              fill={fill}
              fillRule="evenodd"
              stroke={stroke}
              strokeWidth={(width * tile.scale) / view.scale}
              strokeLinejoin="round"
            />
          )),
      )}
      <Path
        d={towns
          .map(({x, y}) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`)
          .join('')}
        stroke={MAP_COLORS.town}
        strokeWidth={TOWN_DOT_DIAMETER}
        strokeLinecap="round"
      />

      {towns.map(({key, name, x, y, isMajor}) => (
        <Text
          key={key}
          x={x}
          y={y + TOWN_LABEL_OFFSET}
          textAnchor="middle"
          fontSize={isMajor ? TOWN_FONT_SIZE + 1 : TOWN_FONT_SIZE}
          fontFamily={isMajor ? MAP_FONTS.strong : MAP_FONTS.regular}
          fill={isMajor ? MAP_COLORS.majorTown : MAP_COLORS.town}>
          {name}
        </Text>
      ))}
    </>
  );
});
