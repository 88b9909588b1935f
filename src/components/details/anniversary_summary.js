import Cake from 'lucide-react-native/icons/cake';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {
  formatDaysLeft,
  getNextAnniversaryDate,
} from '../../rules/anniversaries';
import {formatWallClock, formatWallDate} from '../../rules/date_labels';
import {LUNAR_RANGE_MESSAGE} from '../../rules/lunar';
import {getAnniversaryReminderTime} from '../../rules/reminders';
import {countDaysBetween} from '../../rules/wall_clock';
import {MARGIN} from '../../theme/tokens';
import {ListRow} from '../cells/list_row';
import {useStores} from '../hooks/use_stores';
import {Card} from '../layout/card';
import {SheetCaption} from './sheet_caption';

/** An anniversary's next date, the days left, and its next reminder. */
export const AnniversarySummary = observer(function AnniversarySummary({
  anniversary,
}) {
  const {now, today} = useStores().app;
  const nextDate = getNextAnniversaryDate(anniversary, today);
  if (!nextDate) {
    return <SheetCaption tone="danger">{LUNAR_RANGE_MESSAGE}</SheetCaption>;
  }
  const remindAt = getAnniversaryReminderTime(anniversary, now);
  const description = [
    formatDaysLeft(countDaysBetween(today, nextDate)),
    remindAt && `Next reminder: ${formatWallClock(remindAt, now)}`,
  ];
  return (
    <Card style={styles.card}>
      <ListRow
        icon={Cake}
        label={formatWallDate(nextDate, 'EEEE d MMMM yyyy')}
        description={description.filter(Boolean).join('\n')}
      />
    </Card>
  );
});

const styles = StyleSheet.create({card: {marginHorizontal: MARGIN}});
