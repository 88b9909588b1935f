import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {formatWallDate} from '../../rules/date_labels';
import {addWallMonths, FIRST_MONTH, LAST_MONTH} from '../../rules/months';
import {TOUCH_TARGET} from '../../theme/tokens';
import {Chip} from '../controls/chip';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {HeaderBar} from '../header/header_bar';
import {useStores} from '../hooks/use_stores';
import {useWindowLayout} from '../hooks/use_window_layout';
import {MonthPickerSheet} from './month_picker_sheet';

// The width at which "September 2027" fits beside the buttons.
const MIN_FULL_TITLE_WIDTH = 390;

export const MonthHeader = observer(function MonthHeader() {
  const {calendar, sheets} = useStores();
  const {month} = calendar;
  const isNarrow = useWindowLayout().contentWidth < MIN_FULL_TITLE_WIDTH;
  const fullTitle = formatWallDate(month, 'MMMM yyyy');

  async function chooseMonth() {
    const chosenMonth = await sheets.open(MonthPickerSheet, {month});
    if (chosenMonth) {
      calendar.selectMonth(chosenMonth);
    }
  }

  return (
    <HeaderBar>
      <Touchable
        label={`${fullTitle}, choose month and year`}
        style={styles.titleButton}
        onPress={chooseMonth}>
        <Text
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}>
          {isNarrow ? formatWallDate(month, 'MMM yyyy') : fullTitle}
        </Text>
        <Icon icon={ChevronDown} size={16} tone="muted" />
      </Touchable>
      <Chip label="Today" onPress={() => calendar.selectToday()} />
      <IconButton
        label="Previous month"
        icon={ChevronLeft}
        disabled={month === FIRST_MONTH}
        onPress={() => calendar.selectMonth(addWallMonths(month, -1))}
      />
      <IconButton
        label="Next month"
        icon={ChevronRight}
        disabled={month === LAST_MONTH}
        onPress={() => calendar.selectMonth(addWallMonths(month, 1))}
      />
    </HeaderBar>
  );
});

const styles = StyleSheet.create({
  titleButton: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 10,
    paddingRight: 4,
  },
  title: {flexShrink: 1, fontSize: 24},
});
