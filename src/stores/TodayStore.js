import {BaseModel} from './models/BaseModel';

export const TodayStore = BaseModel.named('TodayStore');
