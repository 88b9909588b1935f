import {BaseModel} from './models/BaseModel';

export const CaptureStore = BaseModel.named('CaptureStore');
