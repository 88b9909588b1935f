import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {GAP, MARGIN} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';

/** A row of a Section or a sheet. Setting `isChecked` makes it a radio. */
export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  hasChevron,
  isChecked,
  isDestructive,
  numberOfLines,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      style={styles.row}
      onPress={onPress}
      {...(isChecked !== undefined && {
        role: 'radio',
        'aria-checked': isChecked,
      })}
      {...props}>
      {icon && <Icon icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.labels}>
        <Text
          tone={isDestructive ? 'danger' : 'ink'}
          numberOfLines={numberOfLines}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="caption" tone="muted" numberOfLines={numberOfLines}>
            {description}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={1}
          style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {isChecked && <Icon icon={Check} size={20} tone="accent" />}
      {hasChevron && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: MARGIN,
  },
  labels: {flex: 1, paddingVertical: 10},
  value: {maxWidth: '40%'},
});
