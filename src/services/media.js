export const MEDIA_SERVICES = {};
