import {memo} from 'react';
import {RADIUS} from '../../../theme/tokens';
import {createThemedStyles} from '../../hooks/use_theme';
import {ItemIcon} from '../item_icon';
import {Choice} from './choice';

export const IconTile = memo(function IconTile({
  icon,
  palette,
  isChecked,
  onChoose,
}) {
  const styles = useStyles();
  return (
    <Choice
      label={icon.name}
      isChecked={isChecked}
      style={[styles.tile, isChecked && {backgroundColor: palette.base}]}
      onPress={() => onChoose(icon.id)}>
      <ItemIcon
        icon={icon.id}
        size={22}
        color={isChecked ? palette.onBase : undefined}
      />
    </Choice>
  );
});

const useStyles = createThemedStyles(theme => ({
  tile: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: theme.sunken,
  },
}));
