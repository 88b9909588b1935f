import {StyleSheet} from 'react-native';
import {MARGIN} from '../../theme/tokens';
import {Text} from '../controls/text';

export function SheetCaption(props) {
  return (
    <Text variant="caption" tone="muted" style={styles.caption} {...props} />
  );
}

const styles = StyleSheet.create({
  caption: {paddingHorizontal: MARGIN, paddingVertical: 4},
});
