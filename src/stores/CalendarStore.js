import {BaseModel} from './models/BaseModel';

export const CalendarStore = BaseModel.named('CalendarStore');
