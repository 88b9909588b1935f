import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {searchIcons} from '../../../theme/icons/icon_search';
import {MARGIN, TOUCH_TARGET} from '../../../theme/tokens';
import {SearchField} from '../../controls/search_field';
import {Text} from '../../controls/text';
import {ChoiceGrid} from './choice_grid';
import {getColumnCount} from './choice_row';
import {IconTile} from './icon_tile';

const MIN_TILE_WIDTH = TOUCH_TARGET + 4;

export function IconPanel({
  itemStyle: {palette},
  checkedId,
  width,
  onChoose,
  onInputFocusChange,
}) {
  const [query, setQuery] = useState('');
  const sections = useMemo(() => searchIcons(query), [query]);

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
        renderChoice={icon => (
          <IconTile
            icon={icon}
            palette={palette}
            isChecked={icon.id === checkedId}
            onChoose={onChoose}
          />
        )}
        emptyState={
          <Text tone="muted" style={styles.emptyMessage}>
            No icon matches. Try another word, or type any emoji.
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: MARGIN, marginVertical: 4},
  emptyMessage: {padding: MARGIN, textAlign: 'center'},
});
