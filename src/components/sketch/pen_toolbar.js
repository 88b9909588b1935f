import Eraser from 'lucide-react-native/icons/eraser';
import Pen from 'lucide-react-native/icons/pen';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {PEN_COLORS, PEN_SIZES} from '../../rules/sketch/pens';
import {SegmentedControl} from '../controls/segmented_control';
import {useTheme} from '../hooks/use_theme';
import {PenOption} from './pen_option';

const TOOLS = [
  {value: 'pen', label: 'Pen', icon: Pen},
  {value: 'eraser', label: 'Eraser', icon: Eraser},
];

export const PenToolbar = observer(function PenToolbar({sketch}) {
  const theme = useTheme();
  return (
    <View style={styles.toolbar}>
      <SegmentedControl
        options={TOOLS}
        value={sketch.tool}
        onChange={sketch.setTool}
        style={styles.tools}
      />
      <View role="radiogroup" aria-label="Pen width" style={styles.group}>
        {PEN_SIZES.map(({name, size}) => (
          <PenOption
            key={name}
            label={name}
            color={theme.ink}
            diameter={size + 3}
            isChecked={size === sketch.pen.size}
            onPress={() => sketch.updatePen({size})}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="Pen colour" style={styles.group}>
        {PEN_COLORS.map(({name, color}) => (
          <PenOption
            key={name}
            label={name}
            color={color}
            diameter={28}
            isChecked={color === sketch.pen.color}
            onPress={() => sketch.updatePen({color})}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 32,
    rowGap: 4,
  },
  tools: {width: 136, marginLeft: 8},
  group: {flexDirection: 'row'},
});
