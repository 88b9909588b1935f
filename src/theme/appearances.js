import {DARK_THEME, LIGHT_THEME} from './tokens';

/** The values of `settings.appearance`, with the themes that each can give. */
export const APPEARANCES = [
  {id: 'system', name: 'System', themes: [LIGHT_THEME, DARK_THEME]},
  {id: 'light', name: 'Light', themes: [LIGHT_THEME]},
  {id: 'dark', name: 'Dark', themes: [DARK_THEME]},
];
