import {TNodeChildrenRenderer} from '@native-html/render';
import {PixelRatio, StyleSheet, Text, View} from 'react-native';
import {isRightToLeft} from '../../../rules/text_direction';
import {getFontStyle} from '../../../theme/fonts';
import {ItemCheckbox} from './item_checkbox';
import {useReader} from './reader_context';

function getText(tnode) {
  return tnode.type === 'text'
    ? tnode.data
    : tnode.children.map(getText).join('');
}

function ItemMarker({tnode, isMirrored}) {
  const {metrics, noteStyle} = useReader();
  const {fontSize, lineHeight, listIndent} = metrics;
  const color = noteStyle.background.ink;
  const list = tnode.parent;
  if (list.tagName === 'ol') {
    return (
      <Text
        style={[
          isMirrored ? styles.mirroredNumber : styles.number,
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
  const text = getText(tnode.children[0]);
  const isMirrored = isRightToLeft(text);
  return (
    <View style={isMirrored ? styles.mirroredItem : styles.item}>
      <Marker tnode={tnode} text={text} isMirrored={isMirrored} />
      <View style={styles.content}>
        <TNodeChildrenRenderer tnode={tnode} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row'},
  mirroredItem: {flexDirection: 'row-reverse'},
  number: {paddingRight: 5, textAlign: 'right'},
  mirroredNumber: {paddingLeft: 5, textAlign: 'left', writingDirection: 'rtl'},
  bulletCell: {alignItems: 'center', justifyContent: 'center'},
  bullet: {borderWidth: 1, borderRadius: 99},
  content: {flex: 1},
});
