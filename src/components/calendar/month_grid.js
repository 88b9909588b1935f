import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatWallDate} from '../../rules/date_labels';
import {listMonthWeeks} from '../../rules/months';
import {MARGIN, MAX_FIXED_BOX_FONT_SCALE} from '../../theme/tokens';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {useWindowLayout} from '../hooks/use_window_layout';
import {DayCell} from './day_cell';
import {ITEM_KINDS} from './item_kinds';
import {KindDot} from './kind_dot';

export const MonthGrid = observer(function MonthGrid() {
  const {app, calendar, services} = useStores();
  const {isShort} = useWindowLayout();
  const weeks = listMonthWeeks(
    calendar.month,
    services.locale.getFirstWeekday(),
  );
  // Only the first and the last week can have empty cells.
  const fullWeek = weeks[1];
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {fullWeek.map((date, index) => (
          <Text
            key={index}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}
            style={styles.weekday}>
            {formatWallDate(date, 'EEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, index) =>
            date ? (
              <DayCell
                key={index}
                date={date}
                isToday={date === app.today}
                isSelected={date === calendar.selected_date}
                isCompact={isShort}
              />
            ) : (
              <View key={index} style={styles.emptyCell} />
            ),
          )}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {Object.entries(ITEM_KINDS).map(([kind, {label}]) => (
          <View key={kind} style={styles.legendEntry}>
            <KindDot kind={kind} />
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  week: {flexDirection: 'row'},
  weekday: {flex: 1, paddingBottom: 6, textAlign: 'center'},
  emptyCell: {flex: 1},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: MARGIN,
    paddingVertical: 6,
  },
  legendEntry: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
