export const BACKUP_SERVICES = {};
