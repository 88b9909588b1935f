import {listDueTodos} from '../db/note_lists';
import {PagedQuery} from './models/PagedQuery';

/** The to-dos of all folders that are due today or overdue. */
export const TodayStore = PagedQuery.named('TodayStore')
  .views(self => ({
    get parameters() {
      return self.root.app.today;
    },
  }))
  .actions(self => ({
    fetchPage(page) {
      return listDueTodos(self.db, self.parameters, page);
    },
  }));
