import {BaseModel} from './models/BaseModel';

export const BackupStore = BaseModel.named('BackupStore');
