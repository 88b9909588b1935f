import {BaseModel} from './models/BaseModel';

export const ReminderStore = BaseModel.named('ReminderStore').actions(() => ({
  async load() {},
}));
