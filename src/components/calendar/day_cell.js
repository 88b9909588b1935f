import {observer} from 'mobx-react';
import {View} from 'react-native';
import {formatWallDate} from '../../rules/date_labels';
import {MAX_FIXED_BOX_FONT_SCALE} from '../../theme/tokens';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles} from '../hooks/use_theme';
import {ITEM_KINDS} from './item_kinds';
import {KindDot} from './kind_dot';

export const DayCell = observer(function DayCell({
  date,
  isToday,
  isSelected,
  isCompact,
}) {
  const {calendar} = useStores();
  const styles = useStyles();
  const marks = calendar.day_marks.result?.[date];
  const kinds = Object.keys(ITEM_KINDS).filter(kind => marks?.[kind]);
  const hints = [
    isToday && 'Today',
    ...kinds.map(kind => ITEM_KINDS[kind].label),
  ];
  return (
    <Touchable
      label={formatWallDate(date, 'd MMMM yyyy')}
      accessibilityHint={hints.filter(Boolean).join(', ')}
      accessibilityState={{selected: isSelected}}
      style={styles.cell}
      onPress={() => calendar.selectDate(date)}>
      <View
        style={[
          styles.circle,
          isCompact && styles.compactCircle,
          isToday && styles.todayCircle,
          isSelected && styles.selectedCircle,
        ]}>
        <Text
          variant={isSelected ? 'strong' : 'body'}
          tone={isSelected ? 'onAccent' : 'ink'}
          maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}>
          {formatWallDate(date, 'd')}
        </Text>
      </View>
      <View style={[styles.dots, isCompact && styles.compactDots]}>
        {kinds.map(kind => (
          <KindDot
            key={kind}
            kind={kind}
            role="img"
            aria-label={ITEM_KINDS[kind].label}
          />
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(theme => ({
  cell: {flex: 1, alignItems: 'center'},
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  compactCircle: {width: 34, height: 34},
  todayCircle: {borderColor: theme.accent},
  selectedCircle: {borderColor: theme.accent, backgroundColor: theme.accent},
  dots: {height: 16, flexDirection: 'row', gap: 3, paddingTop: 3},
  compactDots: {height: 10, paddingTop: 2},
}));
