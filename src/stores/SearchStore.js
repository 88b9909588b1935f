import xor from 'lodash/xor';
import {types} from 'mobx-state-tree';
import {searchNotes} from '../db/search';
import {listTags} from '../db/tags';
import {parseSearchTerms} from '../rules/search_tokens';
import {addReaction} from './add_reaction';
import {LiveQuery} from './models/LiveQuery';
import {PagedQuery} from './models/PagedQuery';

const MAX_QUERY_LENGTH = 500;

const TagList = LiveQuery.named('TagList').actions(self => ({
  fetchResult() {
    return listTags(self.db);
  },
}));

export const SearchStore = PagedQuery.named('SearchStore')
  .props({tag_list: types.optional(TagList, {})})
  .volatile(() => ({text: '', chosen_tags: []}))
  .views(self => ({
    get tags() {
      return self.tag_list.result ?? [];
    },
    /** A chosen tag stops filtering when its last note is gone. */
    get selected_tags() {
      return self.chosen_tags.filter(tag => self.tags.includes(tag));
    },
    get parameters() {
      return {text: self.text, tags: self.selected_tags};
    },
    get has_searched() {
      return (
        self.result_terms.length > 0 || self.result?.parameters.tags.length > 0
      );
    },
    /** The terms of the query that produced the current rows. */
    get result_terms() {
      return parseSearchTerms(self.result?.parameters.text ?? '');
    },
  }))
  .actions(self => ({
    afterAttach() {
      // The query can quote the content of a folder that has just locked.
      addReaction(self, () => self.root.library.lock_revision, self.clearQuery);
    },
    fetchPage(page) {
      return searchNotes(self.db, self.parameters, page);
    },
    setText(text) {
      if (text.length > MAX_QUERY_LENGTH) {
        self.root.toasts.show(
          `A search can have up to ${MAX_QUERY_LENGTH} characters.`,
        );
      } else {
        self.text = text;
      }
    },
    toggleTag(tag) {
      self.chosen_tags = xor(self.selected_tags, [tag]);
    },
    clearQuery() {
      self.text = '';
      self.chosen_tags = [];
    },
  }));
