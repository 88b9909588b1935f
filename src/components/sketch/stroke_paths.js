import {observer} from 'mobx-react';
import {memo} from 'react';
import {Path} from 'react-native-svg';
import {getShapeTransform} from '../../rules/sketch/view';

const StrokePath = memo(function StrokePath({stroke, view}) {
  return (
    <Path
      d={stroke.path}
      fill={stroke.color}
      transform={getShapeTransform(view, stroke)}
    />
  );
});

/** The finished strokes, as children of an Svg that shows `view`. */
export const StrokePaths = observer(function StrokePaths({sketch, view}) {
  return sketch.strokes.map(stroke => (
    <StrokePath key={stroke.id} stroke={stroke} view={view} />
  ));
});
