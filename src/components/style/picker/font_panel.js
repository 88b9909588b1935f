import {FONT_GROUPS, SELECTABLE_FONTS} from '../../../theme/fonts';
import {RADIUS} from '../../../theme/tokens';
import {Text} from '../../controls/text';
import {createThemedStyles} from '../../hooks/use_theme';
import {Choice} from './choice';
import {ChoiceGrid} from './choice_grid';
import {getColumnCount} from './choice_row';
import {SelectionRing} from './selection_ring';

const MIN_TILE_WIDTH = 136;

const FONT_SECTIONS = Object.entries(FONT_GROUPS).map(([groupId, {name}]) => ({
  title: name,
  choices: SELECTABLE_FONTS.filter(font => font.group === groupId),
}));

export function FontPanel({checkedId, width, onChoose}) {
  const styles = useStyles();

  function renderFont({id, name}) {
    const isChecked = id === checkedId;
    return (
      <Choice
        label={name}
        isChecked={isChecked}
        style={[styles.tile, isChecked && styles.checkedTile]}
        onPress={() => onChoose(id)}>
        {isChecked && <SelectionRing radius={RADIUS.control} />}
        <Text font={id} style={styles.name}>
          {name}
        </Text>
      </Choice>
    );
  }

  return (
    <ChoiceGrid
      sections={FONT_SECTIONS}
      columnCount={getColumnCount(width, MIN_TILE_WIDTH)}
      checkedId={checkedId}
      renderChoice={renderFont}
    />
  );
}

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
