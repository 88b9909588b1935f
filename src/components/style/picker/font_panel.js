import {FONT_GROUPS, SELECTABLE_FONTS} from '../../../theme/fonts';
import {ChoiceGrid} from './choice_grid';
import {getColumnCount} from './choice_row';
import {FontTile} from './font_tile';

const MIN_TILE_WIDTH = 136;

const FONT_SECTIONS = Object.entries(FONT_GROUPS).map(([groupId, {name}]) => ({
  title: name,
  choices: SELECTABLE_FONTS.filter(font => font.group === groupId),
}));

export function FontPanel({checkedId, width, onChoose}) {
  return (
    <ChoiceGrid
      sections={FONT_SECTIONS}
      columnCount={getColumnCount(width, MIN_TILE_WIDTH)}
      checkedId={checkedId}
      renderChoice={font => (
        <FontTile
          font={font}
          isChecked={font.id === checkedId}
          onChoose={onChoose}
        />
      )}
    />
  );
}
