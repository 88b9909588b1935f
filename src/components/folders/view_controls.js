import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import Image from 'lucide-react-native/icons/image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {SORT_LABELS, VIEW_LABELS} from '../../rules/folders';
import {GAP, RADIUS, TOUCH_TARGET} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {MenuButton} from '../controls/menu_button';
import {SegmentedControl} from '../controls/segmented_control';
import {Text} from '../controls/text';
import {createThemedStyles} from '../hooks/use_theme';
import {useWindowLayout} from '../hooks/use_window_layout';

const MIN_WIDTH_FOR_SORT_LABEL = 360;

const VIEW_OPTIONS = Object.entries({
  thumbnail: LayoutGrid,
  list: List,
  todo: ListChecks,
  diary: BookOpen,
  photo: Image,
}).map(([value, icon]) => ({value, icon, label: `${VIEW_LABELS[value]} view`}));

/** A folder's view switcher and sort menu. */
export const ViewControls = observer(function ViewControls({folder, style}) {
  const styles = useStyles();
  const {contentWidth} = useWindowLayout();
  const {view, sort, sortReversed} = folder.listing;
  const sortItems = [
    ...Object.entries(SORT_LABELS).map(([value, label]) => ({
      label,
      isChecked: value === sort,
      onPress: () => folder.update({sort: value, sortReversed: false}),
    })),
    {
      label: 'Reverse order',
      role: 'checkbox',
      isChecked: sortReversed,
      onPress: () => folder.update({sort, sortReversed: !sortReversed}),
    },
  ];
  return (
    <View style={[styles.row, style]}>
      <SegmentedControl
        options={VIEW_OPTIONS}
        value={view}
        onChange={value => folder.update({view: value})}
        style={styles.views}
      />
      <MenuButton label="Sort" value={SORT_LABELS[sort]} items={sortItems}>
        <View style={styles.sort}>
          <Icon icon={sortReversed ? ArrowDownUp : ArrowUpDown} size={17} />
          {contentWidth >= MIN_WIDTH_FOR_SORT_LABEL && (
            <Text variant="caption" style={styles.sortLabel}>
              {SORT_LABELS[sort]}
            </Text>
          )}
        </View>
      </MenuButton>
    </View>
  );
});

const useStyles = createThemedStyles(theme => ({
  row: {flexDirection: 'row', gap: 8},
  views: {flexGrow: 1, minWidth: VIEW_OPTIONS.length * TOUCH_TARGET},
  sort: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: GAP,
    borderRadius: RADIUS.control,
    backgroundColor: theme.overlay,
  },
  // Fits the longest label, so that a change of view does not move the switcher.
  sortLabel: {minWidth: 58, textAlign: 'center'},
}));
