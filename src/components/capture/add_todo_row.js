import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {CENTERED_COLUMN, GAP, MARGIN, TYPOGRAPHY} from '../../theme/tokens';
import {Button} from '../controls/button';
import {Icon} from '../controls/icon';
import {TextInput} from '../controls/text_input';
import {Card} from '../layout/card';
import {CaptureChips} from './capture_chips';
import {TagSuggestions} from './tag_suggestions';

/** The input is multiline so that pasted line breaks reach the TodoEntry. */
export const AddTodoRow = observer(function AddTodoRow({entry, color}) {
  const inputRef = useRef(null);

  function completeTag(tag) {
    entry.completeTag(tag);
    inputRef.current.focus();
  }

  return (
    <View style={styles.container}>
      <Card>
        {/* Wrapped chips would push the input under a small phone's keyboard. */}
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}>
          {entry.tag_prefix !== null && (
            <TagSuggestions
              prefix={entry.tag_prefix}
              chips={entry.chips}
              inkColor={color}
              onChoose={completeTag}
            />
          )}
          <CaptureChips chips={entry.chips} onRemove={entry.ignoreChip} />
        </ScrollView>
        <View style={styles.row}>
          <Icon icon={Plus} color={color} />
          <TextInput
            ref={inputRef}
            isInline
            aria-label="Add a to-do"
            placeholder="Add a to-do"
            multiline
            value={entry.text}
            onChangeText={entry.setText}
            style={styles.input}
          />
          {entry.text.trim() !== '' && (
            <Button label="Add" variant="text" onPress={() => entry.submit()} />
          )}
        </View>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    ...CENTERED_COLUMN,
    paddingHorizontal: MARGIN,
    paddingVertical: 8,
  },
  chips: {gap: 8, paddingHorizontal: GAP},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: 14,
    paddingRight: 6,
  },
  input: {
    ...TYPOGRAPHY.body,
    // A phone's multiline input grows by itself; the preview needs this.
    fieldSizing: 'content',
    maxHeight: 120,
    paddingTop: 14,
    paddingBottom: 14,
  },
});
