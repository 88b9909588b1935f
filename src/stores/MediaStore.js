import {BaseModel} from './models/BaseModel';

export const MediaStore = BaseModel.named('MediaStore');
