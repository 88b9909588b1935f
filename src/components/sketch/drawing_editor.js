import {observer} from 'mobx-react';
import {useRef} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {PAPER_COLOR} from '../../rules/sketch/pens';
import {GAP, RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../hooks/use_theme';
import {PenSurface} from './pen_surface';
import {PenToolbar} from './pen_toolbar';
import {SketchFrame} from './sketch_frame';
import {SketchViewport} from './sketch_viewport';
import {StrokePaths} from './stroke_paths';

export const DrawingEditor = observer(function DrawingEditor({sketch}) {
  const styles = useStyles();
  const svgRef = useRef(null);
  const {view} = sketch;
  return (
    <SketchFrame
      sketch={sketch}
      svgRef={svgRef}
      toolbar={<PenToolbar sketch={sketch} />}>
      <SketchViewport sketch={sketch} style={styles.viewport}>
        {view && (
          <View style={styles.page}>
            <Svg ref={svgRef} width={view.width} height={view.height}>
              <Rect width="100%" height="100%" fill={PAPER_COLOR} />
              <StrokePaths sketch={sketch} view={view} />
            </Svg>
            <PenSurface sketch={sketch} />
          </View>
        )}
      </SketchViewport>
    </SketchFrame>
  );
});

const useStyles = createThemedStyles(theme => ({
  viewport: {marginHorizontal: GAP, marginVertical: 4},
  page: {
    borderRadius: RADIUS.control,
    boxShadow: `0 0 0 1px ${theme.line}`,
    overflow: 'hidden',
  },
}));
