import {BACKUP_SCREENS} from '../backup/routes';
import {CalendarScreen} from '../calendar/CalendarScreen';
import {HOME_SCREENS} from '../home/routes';
import {SearchScreen} from '../search/SearchScreen';
import {SETTINGS_SCREENS} from '../settings/routes';
import {STYLE_SCREENS} from '../style/routes';
import {TRANSFER_SCREENS} from '../transfer/routes';
import {createStack} from './create_stack';

export const HomeStack = createStack({...HOME_SCREENS, ...TRANSFER_SCREENS});

export const CalendarStack = createStack({
  Calendar: {getComponent: () => CalendarScreen},
});

export const SearchStack = createStack({
  Search: {getComponent: () => SearchScreen},
});

export const SettingsStack = createStack({
  ...SETTINGS_SCREENS,
  ...BACKUP_SCREENS,
  ...STYLE_SCREENS,
  ...TRANSFER_SCREENS,
});
