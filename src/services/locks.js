export const LOCK_SERVICES = {};
