import {StyleSheet, View} from 'react-native';
import {getPalette} from '../../theme/palette';
import {RADIUS} from '../../theme/tokens';
import {Text} from '../controls/text';
import {Card} from '../layout/card';
import {Choice} from './picker/choice';
import {SelectionRing} from './picker/selection_ring';

const FOLDER_COLORS_BY_COLUMN = [
  ['#E9AE2B', '#177F7C'],
  ['#2F6BD0', '#E8705A'],
];

function renderFolder(color, theme) {
  const {tint} = getPalette(color, theme.isDark);
  return (
    <View key={color} style={[styles.folder, {backgroundColor: tint}]}>
      <View style={[styles.folderIcon, {backgroundColor: color}]} />
      <View style={[styles.folderName, {backgroundColor: theme.muted}]} />
    </View>
  );
}

/** A radio that shows a miniature of Home in one of APPEARANCES. */
export function AppearanceChoice({
  appearance: {name, themes},
  isChecked,
  onPress,
}) {
  return (
    <Choice
      label={name}
      isChecked={isChecked}
      style={styles.choice}
      onPress={onPress}>
      <View>
        {isChecked && <SelectionRing radius={RADIUS.control} />}
        <Card style={styles.miniature}>
          {[themes[0], themes.at(-1)].map((theme, index) => (
            <View
              key={index}
              style={[styles.column, {backgroundColor: theme.canvas}]}>
              {FOLDER_COLORS_BY_COLUMN[index].map(color =>
                renderFolder(color, theme),
              )}
            </View>
          ))}
        </Card>
      </View>
      <Text variant={isChecked ? 'label' : 'caption'} style={styles.name}>
        {name}
      </Text>
    </Choice>
  );
}

const styles = StyleSheet.create({
  choice: {flex: 1, maxWidth: 128, gap: 8},
  miniature: {flexDirection: 'row', borderRadius: RADIUS.control},
  column: {flex: 1, gap: 8, paddingHorizontal: 5, paddingVertical: 10},
  folder: {gap: 6, padding: 5, borderRadius: 6},
  folderIcon: {width: 12, height: 12, borderRadius: 4},
  folderName: {width: '70%', height: 3, borderRadius: 2},
  name: {textAlign: 'center'},
});
