import {BaseModel} from './models/BaseModel';

export const LockStore = BaseModel.named('LockStore').actions(() => ({
  async load() {},
}));
