import PenLine from 'lucide-react-native/icons/pen-line';
import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {MAP_CREDITS} from '../../rules/attachments';
import {GAP} from '../../theme/tokens';
import {Chip} from '../controls/chip';
import {SearchField} from '../controls/search_field';
import {Text} from '../controls/text';
import {useWindowLayout} from '../hooks/use_window_layout';
import {ErrorState} from '../layout/error_state';
import {PenSurface} from '../sketch/pen_surface';
import {PenToolbar} from '../sketch/pen_toolbar';
import {SketchFrame} from '../sketch/sketch_frame';
import {SketchViewport} from '../sketch/sketch_viewport';
import {MapButtons} from './map_buttons';
import {MAP_COLORS} from './map_style';
import {MapSurface} from './map_surface';
import {PinResults} from './pin_results';
import {PinToolbar} from './pin_toolbar';

export const MapEditor = observer(function MapEditor({sketch}) {
  const {isWide} = useWindowLayout();
  const svgRef = useRef(null);
  const [query, setQuery] = useState('');
  const Toolbar = sketch.is_drawing ? PenToolbar : PinToolbar;

  function showSavedPin(pin) {
    Keyboard.dismiss();
    setQuery('');
    sketch.showSavedPin(pin);
  }

  const searchRow = (
    <View style={[styles.row, isWide ? styles.inHeader : styles.belowHeader]}>
      <SearchField
        label="Search saved pins"
        value={query}
        onChangeText={setQuery}
        style={styles.searchField}
      />
      <Chip
        label="Draw"
        icon={PenLine}
        isSelected={sketch.is_drawing}
        onPress={() => sketch.toggleDrawing()}
      />
    </View>
  );

  return (
    <SketchFrame
      sketch={sketch}
      svgRef={svgRef}
      headerControls={isWide && searchRow}
      toolbar={<Toolbar sketch={sketch} />}>
      {!isWide && searchRow}
      <SketchViewport sketch={sketch}>
        {sketch.scene_error ? (
          <ErrorState
            error={sketch.scene_error}
            onRetry={() => sketch.refreshScene()}
          />
        ) : (
          <>
            <MapSurface sketch={sketch} svgRef={svgRef} />
            <Text style={styles.credits}>{MAP_CREDITS}</Text>
            {sketch.is_drawing && <PenSurface sketch={sketch} />}
            <MapButtons sketch={sketch} />
          </>
        )}
        {query.trim() !== '' && (
          <PinResults query={query} onChoose={showSavedPin} />
        )}
      </SketchViewport>
    </SketchFrame>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GAP,
  },
  inHeader: {flex: 5},
  belowHeader: {paddingBottom: 8},
  searchField: {flex: 1},
  credits: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: 6,
    backgroundColor: MAP_COLORS.land,
    color: MAP_COLORS.town,
    fontSize: 11,
    lineHeight: 16,
    pointerEvents: 'none',
  },
});
