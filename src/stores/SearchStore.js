import {BaseModel} from './models/BaseModel';

export const SearchStore = BaseModel.named('SearchStore');
