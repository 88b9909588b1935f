export const STYLE_SERVICES = {};

export const STYLE_VIEWS = [];
