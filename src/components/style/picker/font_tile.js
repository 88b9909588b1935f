import {memo} from 'react';
import {RADIUS} from '../../../theme/tokens';
import {Text} from '../../controls/text';
import {createThemedStyles} from '../../hooks/use_theme';
import {Choice} from './choice';
import {SelectionRing} from './selection_ring';

export const FontTile = memo(function FontTile({font, isChecked, onChoose}) {
  const styles = useStyles();
  return (
    <Choice
      label={font.name}
      isChecked={isChecked}
      style={[styles.tile, isChecked && styles.checkedTile]}
      onPress={() => onChoose(font.id)}>
      {isChecked && <SelectionRing radius={RADIUS.control} />}
      <Text font={font.id} style={styles.name}>
        {font.name}
      </Text>
    </Choice>
  );
});

const useStyles = createThemedStyles(theme => ({
  tile: {
    flexGrow: 1,
    minHeight: 54,
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS.control,
    backgroundColor: theme.sunken,
  },
  checkedTile: {backgroundColor: theme.accentTint},
  name: {textAlign: 'center'},
}));
