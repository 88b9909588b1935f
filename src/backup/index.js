// What the stores load on first use, through loadBackupModule.
export {openCipher} from './archive_cipher';
export {exportArchive} from './export_archive';
export {mergeLibrary} from './merge_library';
export {openArchive} from './open_archive';
export {findFolderCopy, recoverFolder} from './recover_folder';
export {getShareHost, startShareServer} from './share_server';
export {stageArchive} from './stage_archive';
