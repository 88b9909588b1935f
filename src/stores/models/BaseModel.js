import {getEnv, getRoot, types} from 'mobx-state-tree';

/** Gives a store or model its services, the root store and the open database. */
export const BaseModel = types.model('BaseModel').views(self => ({
  get root() {
    return getRoot(self);
  },
  get services() {
    return getEnv(self);
  },
  get db() {
    return self.root.library.connection;
  },
}));
