export const EDITOR_SERVICES = {};

export const EDITOR_VIEWS = [];
