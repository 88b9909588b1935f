import {BaseModel} from './models/BaseModel';

export const TrashStore = BaseModel.named('TrashStore').actions(() => ({
  async load() {},
}));
