import {TNodeChildrenRenderer} from '@native-html/render';
import {PixelRatio, StyleSheet, Text, View} from 'react-native';
import {getFontStyle} from '../../../theme/fonts';
import {ItemCheckbox} from './item_checkbox';
import {useReader} from './reader_context';

function ItemMarker({tnode}) {
  const {metrics, noteStyle} = useReader();
  const {fontSize, lineHeight, listIndent} = metrics;
  const color = noteStyle.background.ink;
  const list = tnode.parent;
  if (list.tagName === 'ol') {
    return (
      <Text
        style={[
          styles.number,
          getFontStyle(noteStyle.font),
          {minWidth: listIndent, fontSize, lineHeight, color},
        ]}>
        {Number(list.attributes.start ?? 1) + tnode.nodeIndex}.
      </Text>
    );
  }
  const size = Math.round(fontSize / 3);
  const isNested = list.parent.tagName === 'li';
  return (
    <View
      style={[
        styles.bulletCell,
        {width: listIndent, height: lineHeight * PixelRatio.getFontScale()},
      ]}>
      <View
        style={[
          styles.bullet,
          {width: size, height: size, borderColor: color},
          !isNested && {backgroundColor: color},
        ]}
      />
    </View>
  );
}

export function ListItemRenderer({tnode}) {
  const Marker = 'data-checked' in tnode.attributes ? ItemCheckbox : ItemMarker;
  return (
    <View style={styles.item}>
      <Marker tnode={tnode} />
      <View style={styles.content}>
        <TNodeChildrenRenderer tnode={tnode} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row'},
  number: {paddingRight: 5, textAlign: 'right'},
  bulletCell: {alignItems: 'center', justifyContent: 'center'},
  bullet: {borderWidth: 1, borderRadius: 99},
  content: {flex: 1},
});
