import {StyleSheet, View} from 'react-native';
import {getDisplayTitle} from '../../rules/note_preview';
import {PRIORITY_LABELS} from '../../rules/note_types';
import {Text} from '../controls/text';
import {IconBadge} from '../style/icon_badge';

/**
 * A note's title in its font, between its own icon and its priority. With
 * `isNarrow`, the icon is above it and the priority is omitted.
 */
export function NoteTitle({
  note,
  noteStyle,
  isBold = true,
  isNarrow = false,
  numberOfLines = 1,
  variant,
}) {
  const {background, color, font, icon} = noteStyle;
  return (
    <View style={isNarrow ? styles.column : styles.row}>
      {(note.icon !== null || note.color !== null) && (
        <IconBadge icon={icon} color={color} size={20} />
      )}
      <Text
        variant={variant}
        font={font}
        isBold={isBold}
        numberOfLines={numberOfLines}
        style={[
          !isNarrow && styles.title,
          {color: note.done ? background.mutedInk : background.ink},
          note.done && styles.doneTitle,
        ]}>
        {getDisplayTitle(note)}
      </Text>
      {note.priority > 0 && !note.done && !isNarrow && (
        <Text
          variant="label"
          role="img"
          aria-label={`${PRIORITY_LABELS[note.priority]} priority`}
          style={{color: background.dangerInk}}>
          {'!'.repeat(note.priority)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 6},
  column: {gap: 4},
  title: {flex: 1},
  doneTitle: {textDecorationLine: 'line-through'},
});
