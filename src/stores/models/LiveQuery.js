import isEqual from 'lodash/isEqual';
import {flow, isAlive} from 'mobx-state-tree';
import {addReaction} from '../add_reaction';
import {BaseModel} from './BaseModel';

/**
 * Holds the result of a database query. While subscribed, it reloads after each
 * write and each change of `parameters`; when a lock closes, it is cleared.
 * A derived model defines `fetchResult()` and, if it has any, `parameters`.
 */
export const LiveQuery = BaseModel.named('LiveQuery')
  .volatile(() => ({
    result: null,
    error: null,
    subscriber_count: 0,
    is_fetching: false,
    request_id: 0,
  }))
  .views(self => ({
    get is_loaded() {
      return self.result !== null;
    },
  }))
  .actions(self => ({
    afterAttach() {
      const {library} = self.root;
      const getReloadKey = () =>
        self.subscriber_count > 0 && library.is_open
          ? [library.revision, self.parameters]
          : null;
      addReaction(self, () => library.lock_revision, self.clearResult);
      addReaction(self, getReloadKey, reloadKey => reloadKey && self.reload(), {
        equals: isEqual,
        fireImmediately: true,
      });
    },

    subscribe() {
      self.subscriber_count += 1;
    },

    unsubscribe() {
      self.subscriber_count -= 1;
    },

    setResult(result) {
      self.result = result;
    },

    clearResult() {
      self.request_id += 1;
      self.is_fetching = false;
      self.result = null;
    },

    /** Stores what `fetchResult` resolves to, unless a later request began. */
    runRequest: flow(function* (fetchResult) {
      self.request_id += 1;
      self.is_fetching = true;
      const requestId = self.request_id;
      const [outcome] = yield Promise.allSettled([fetchResult()]);
      if (!isAlive(self) || requestId !== self.request_id) {
        return;
      }
      self.is_fetching = false;
      self.error = outcome.reason ?? null;
      if (outcome.status === 'fulfilled') {
        self.setResult(outcome.value);
      }
    }),

    reload() {
      return self.runRequest(self.fetchResult);
    },
  }));
