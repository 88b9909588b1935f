import {ListRow} from '../cells/list_row';
import {MenuButton} from '../controls/menu_button';

/** A row that offers `options` in the system's pull-down menu. */
export function SelectRow({
  label,
  options,
  value,
  formatOption = String,
  onChange,
}) {
  const items = options.map(option => ({
    label: formatOption(option),
    isChecked: option === value,
    onPress: () => onChange(option),
  }));
  return (
    <MenuButton label={label} value={formatOption(value)} items={items}>
      <ListRow label={label} value={formatOption(value)} hasChevron />
    </MenuButton>
  );
}
