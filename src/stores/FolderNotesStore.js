import {BaseModel} from './models/BaseModel';

export const FolderNotesStore = BaseModel.named('FolderNotesStore');
