export const CALENDAR_SERVICES = {};

export const CALENDAR_VIEWS = [];
