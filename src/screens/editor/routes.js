import {lazy} from 'react';

const NoteScreen = lazy(async () => ({
  default: (await import('./NoteScreen')).NoteScreen,
}));

export const EDITOR_SCREENS = {Note: {component: NoteScreen}};
