import {BaseModel} from './models/BaseModel';

export const OnlineStore = BaseModel.named('OnlineStore').actions(() => ({
  async load() {},
}));
