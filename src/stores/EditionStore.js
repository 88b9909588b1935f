import {BaseModel} from './models/BaseModel';

export const EditionStore = BaseModel.named('EditionStore').actions(() => ({
  async load() {},
}));
