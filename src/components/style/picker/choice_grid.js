import {FlashList} from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {MARGIN} from '../../../theme/tokens';
import {LIST_DEFAULTS} from '../../layout/list_defaults';
import {ChoiceRow} from './choice_row';

// This many rows fit even a short sheet, so a choice in them needs no scrolling.
const ALWAYS_VISIBLE_ROW_COUNT = 2;
const DRAW_DISTANCE = 120;

function buildRows(sections, columnCount) {
  return sections.flatMap(({title, choices}) =>
    chunk(choices, columnCount).map((rowChoices, index) => ({
      id: rowChoices[0].id,
      title: index === 0 ? title : undefined,
      choices: rowChoices,
    })),
  );
}

function getInitialScrollIndex(rows, checkedId) {
  const index = rows.findIndex(row =>
    row.choices.some(({id}) => id === checkedId),
  );
  return index < ALWAYS_VISIBLE_ROW_COUNT ? undefined : index;
}

/** A virtualised grid of `{title, choices}` sections that opens at `checkedId`. */
export function ChoiceGrid({
  sections,
  columnCount,
  checkedId,
  renderChoice,
  emptyState,
}) {
  const rows = buildRows(sections, columnCount);
  const [initialScrollIndex] = useState(() =>
    getInitialScrollIndex(rows, checkedId),
  );
  return (
    <FlashList
      {...LIST_DEFAULTS}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      initialScrollIndex={initialScrollIndex}
      contentContainerStyle={styles.content}
      ListEmptyComponent={emptyState}
      renderItem={({item: {title, choices}}) => (
        <ChoiceRow
          title={title}
          choices={choices}
          columnCount={columnCount}
          renderChoice={renderChoice}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: MARGIN, paddingBottom: MARGIN},
});
