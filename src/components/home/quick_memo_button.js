import StickyNote from 'lucide-react-native/icons/sticky-note';
import {MARGIN, RADIUS, RAISED_SHADOW} from '../../theme/tokens';
import {useQuickMemo} from '../capture/use_quick_memo';
import {Button} from '../controls/button';
import {createThemedStyles} from '../hooks/use_theme';

export function QuickMemoButton() {
  const styles = useStyles();
  const openQuickMemo = useQuickMemo();
  return (
    <Button
      label="Quick Memo"
      icon={StickyNote}
      tone="onSticky"
      style={styles.button}
      onPress={() => openQuickMemo()}
    />
  );
}

const useStyles = createThemedStyles(theme => ({
  button: {
    position: 'absolute',
    right: MARGIN,
    bottom: MARGIN,
    minHeight: 56,
    paddingHorizontal: 22,
    borderRadius: RADIUS.card,
    backgroundColor: theme.sticky,
    boxShadow: RAISED_SHADOW,
  },
}));
