import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatWallDate} from '../../rules/date_labels';
import {
  convertSolarToLunar,
  formatLunarDate,
  LUNAR_RANGE_MESSAGE,
} from '../../rules/lunar';
import {MenuButton} from '../controls/menu_button';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {useAddToDayItems} from './use_add_to_day_items';

export const DayHeader = observer(function DayHeader() {
  const date = useStores().calendar.selected_date;
  const lunarDate = convertSolarToLunar(date);
  const items = useAddToDayItems(date);
  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <Text variant="strong" role="heading">
          {formatWallDate(date, 'EEEE d MMMM')}
        </Text>
        <Text variant="caption" tone="muted" style={styles.lunarDate}>
          {lunarDate ? formatLunarDate(lunarDate) : LUNAR_RANGE_MESSAGE}
        </Text>
      </View>
      <MenuButton label="Add to this day" icon={Plus} items={items} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', paddingVertical: 4},
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  lunarDate: {flexShrink: 1},
});
