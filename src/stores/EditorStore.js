import {BaseModel} from './models/BaseModel';

export const EditorStore = BaseModel.named('EditorStore');
