import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {CENTERED_COLUMN} from '../../theme/tokens';
import {GRID_CONTENT_STYLE, LIST_DEFAULTS} from './list_defaults';
import {QueryStatus} from './query_status';

/** Shows a PagedQuery as a centred list or, with `numColumns`, as a grid. */
export const PagedList = observer(function PagedList({
  query,
  emptyState,
  ...listProps
}) {
  const isGrid = listProps.numColumns > 1;
  return (
    <View style={[styles.container, !isGrid && CENTERED_COLUMN]}>
      <FlashList
        {...LIST_DEFAULTS}
        {...(isGrid && {contentContainerStyle: GRID_CONTENT_STYLE})}
        data={query.rows}
        ListEmptyComponent={
          <QueryStatus query={query}>{emptyState}</QueryStatus>
        }
        onEndReached={query.loadNextPage}
        {...listProps}
      />
    </View>
  );
});

const styles = StyleSheet.create({container: {flex: 1}});
