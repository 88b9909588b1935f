import isEqual from 'lodash/isEqual';
import {PAGE_SIZE} from '../../db/note_lists';
import {LiveQuery} from './LiveQuery';

const NO_ROWS = [];

/** Keeps the identity of unchanged rows, so that their cells do not render. */
function reuseEqualRows(rows, previousRows) {
  const previousRowsById = new Map(previousRows.map(row => [row.id, row]));
  return rows.map(row => {
    const previousRow = previousRowsById.get(row.id);
    return isEqual(row, previousRow) ? previousRow : row;
  });
}

/** A LiveQuery of rows. A derived model defines `fetchPage({after, limit})`. */
export const PagedQuery = LiveQuery.named('PagedQuery')
  .views(self => ({
    get rows() {
      return self.result?.rows ?? NO_ROWS;
    },
    get has_more() {
      return self.result?.hasMore ?? false;
    },
  }))
  .actions(self => ({
    async fetchResult() {
      const {parameters, rows: previousRows} = self;
      const isRefresh = isEqual(parameters, self.result?.parameters);
      // One extra row tells whether a completely loaded list has grown.
      const loadedCount = previousRows.length + (self.has_more ? 0 : 1);
      const limit = Math.max(PAGE_SIZE, isRefresh ? loadedCount : 0);
      const rows = await self.fetchPage({limit});
      return {
        parameters,
        rows: reuseEqualRows(rows, previousRows),
        hasMore: rows.length === limit,
      };
    },

    async loadNextPage() {
      if (!self.has_more || self.is_fetching) {
        return;
      }
      const {parameters, rows} = self;
      await self.runRequest(async () => {
        const page = await self.fetchPage({
          after: rows.at(-1),
          limit: PAGE_SIZE,
        });
        return {
          parameters,
          rows: [...rows, ...page],
          hasMore: page.length === PAGE_SIZE,
        };
      });
    },
  }));
