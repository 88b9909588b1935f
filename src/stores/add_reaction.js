import {reaction} from 'mobx';
import {addDisposer} from 'mobx-state-tree';

/** Starts a MobX reaction that is disposed when `node` is destroyed. */
export function addReaction(node, getValue, effect, options) {
  addDisposer(node, reaction(getValue, effect, options));
}
