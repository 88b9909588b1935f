import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sun from 'lucide-react-native/icons/sun';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {GAP} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useStores} from '../hooks/use_stores';
import {Card} from '../layout/card';

export const TodayRow = observer(function TodayRow() {
  const {dueCount, overdueCount} = useStores().folders.today_counts;
  const navigation = useNavigation();
  if (dueCount + overdueCount === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.row}
        onPress={() => navigation.navigate('Today')}>
        <Icon icon={Sun} tone="accent" />
        <Text variant="strong">Today</Text>
        <Text variant="detail" tone="muted" style={styles.counts}>
          {dueCount > 0 && `${dueCount} due`}
          {dueCount > 0 && overdueCount > 0 && ' · '}
          {overdueCount > 0 && (
            <Text variant="detail" tone="danger">
              {overdueCount} overdue
            </Text>
          )}
        </Text>
        <Icon icon={ChevronRight} size={18} tone="muted" />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {marginHorizontal: GAP / 2, marginBottom: GAP / 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14},
  counts: {flex: 1},
});
