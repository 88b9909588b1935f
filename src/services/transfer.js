export const TRANSFER_SERVICES = {};
