import {observer} from 'mobx-react';
import {useState} from 'react';
import {Text, TextInput, View} from 'react-native';
import {getTitleLine} from '../../rules/capture';
import {splitAtChips} from '../../rules/capture_chips';
import {getFontStyle} from '../../theme/fonts';
import {STICKY_FONT} from '../../theme/sticky_notes';
import {MARGIN} from '../../theme/tokens';
import {MarkedText} from '../controls/marked_text';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles, useTheme} from '../hooks/use_theme';

const getEndSelection = ({length}) =>
  length > 0 ? {start: length, end: length} : undefined;

/** A transparent copy of the text behind the input marks the chips' phrases. */
export const MemoInput = observer(function MemoInput({inputRef}) {
  const {capture} = useStores();
  const theme = useTheme();
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  // Text from a link would otherwise have the caret at its start.
  const [initialSelection, setInitialSelection] = useState(() =>
    getEndSelection(capture.text),
  );
  return (
    <View style={styles.container}>
      {capture.chips.length > 0 && !isScrolled && (
        <Text aria-hidden style={[styles.text, styles.marks]}>
          <MarkedText
            segments={splitAtChips(getTitleLine(capture.text), capture.chips)}
            markStyle={styles.mark}
          />
        </Text>
      )}
      <TextInput
        ref={inputRef}
        aria-label="Memo text"
        autoFocus
        multiline
        disableFullscreenUI
        placeholder={
          capture.is_todo
            ? 'Call the dentist tomorrow 3pm'
            : 'Jot something down'
        }
        placeholderTextColor={`${theme.onSticky}99`}
        cursorColor={theme.onSticky}
        value={capture.text}
        selection={initialSelection}
        onFocus={() => setInitialSelection(undefined)}
        onChangeText={capture.setText}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset?.y !== 0)
        }
        style={[styles.text, styles.input]}
      />
    </View>
  );
});

const useStyles = createThemedStyles(theme => ({
  container: {
    flex: 1,
    minHeight: 32,
    marginHorizontal: MARGIN,
    overflow: 'hidden',
  },
  text: {
    ...getFontStyle(STICKY_FONT),
    fontSize: 22,
    lineHeight: 32,
    padding: 0,
  },
  marks: {
    position: 'absolute',
    width: '100%',
    color: 'transparent',
    pointerEvents: 'none',
  },
  mark: {backgroundColor: `${theme.onSticky}22`},
  input: {
    flex: 1,
    color: theme.onSticky,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
