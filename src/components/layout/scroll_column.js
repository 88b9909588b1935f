import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {CENTERED_COLUMN, MARGIN} from '../../theme/tokens';

const CARET_CLEARANCE = 72;

/** The scrolling body of a form or settings screen. */
export function ScrollColumn(props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {...CENTERED_COLUMN, gap: MARGIN, padding: MARGIN, paddingTop: 4},
});
