import {useMemo, useState} from 'react';
import {searchIcons} from '../../../theme/icons/icon_search';
import {MARGIN, RADIUS, TOUCH_TARGET} from '../../../theme/tokens';
import {SearchField} from '../../controls/search_field';
import {Text} from '../../controls/text';
import {createThemedStyles} from '../../hooks/use_theme';
import {ItemIcon} from '../item_icon';
import {Choice} from './choice';
import {ChoiceGrid} from './choice_grid';
import {getColumnCount} from './choice_row';

const MIN_TILE_WIDTH = TOUCH_TARGET + 4;

export function IconPanel({
  itemStyle: {palette},
  checkedId,
  width,
  onChoose,
  onInputFocusChange,
}) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const sections = useMemo(() => searchIcons(query), [query]);

  function renderIcon({id, name}) {
    const isChecked = id === checkedId;
    return (
      <Choice
        label={name}
        isChecked={isChecked}
        style={[styles.tile, isChecked && {backgroundColor: palette.base}]}
        onPress={() => onChoose(id)}>
        <ItemIcon
          icon={id}
          size={22}
          color={isChecked ? palette.onBase : undefined}
        />
      </Choice>
    );
  }

  return (
    <>
      <SearchField
        label="Search icons, or type an emoji"
        value={query}
        style={styles.search}
        onChangeText={setQuery}
        onFocus={() => onInputFocusChange(true)}
        onBlur={() => onInputFocusChange(false)}
      />
      <ChoiceGrid
        key={query}
        sections={sections}
        columnCount={getColumnCount(width, MIN_TILE_WIDTH)}
        checkedId={query ? undefined : checkedId}
        renderChoice={renderIcon}
        emptyState={
          <Text tone="muted" style={styles.emptyMessage}>
            No icon matches. Try another word, or type any emoji.
          </Text>
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(theme => ({
  search: {marginHorizontal: MARGIN, marginVertical: 4},
  tile: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: theme.sunken,
  },
  emptyMessage: {padding: MARGIN, textAlign: 'center'},
}));
