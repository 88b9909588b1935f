import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useStores} from '../hooks/use_stores';

/** Expands and collapses the completed to-dos. */
export const DoneHeader = observer(function DoneHeader({color}) {
  const {folder_notes: folderNotes} = useStores();
  const isExpanded = folderNotes.shows_done;
  return (
    <Touchable
      aria-expanded={isExpanded}
      style={styles.header}
      onPress={() => folderNotes.toggleShowsDone()}>
      <Text variant="label" style={{color}}>
        Done · {folderNotes.done_count.result}
      </Text>
      <Icon
        icon={isExpanded ? ChevronDown : ChevronRight}
        size={16}
        color={color}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 2,
  },
});
