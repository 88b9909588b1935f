// Everything that an entry point must hand to the app.
import {BACKUP_SERVICES} from './backup';
import {CALENDAR_SERVICES, CALENDAR_VIEWS} from './calendar';
import {EDITOR_SERVICES, EDITOR_VIEWS} from './editor';
import {LOCK_SERVICES} from './locks';
import {MEDIA_SERVICES} from './media';
import {PLATFORM_SERVICES, PLATFORM_VIEWS} from './platform';
import {STYLE_SERVICES, STYLE_VIEWS} from './style';
import {TRANSFER_SERVICES} from './transfer';

/** Method names, by service name. */
export const SERVICE_INTERFACES = {
  ...PLATFORM_SERVICES,
  ...BACKUP_SERVICES,
  ...CALENDAR_SERVICES,
  ...EDITOR_SERVICES,
  ...LOCK_SERVICES,
  ...MEDIA_SERVICES,
  ...STYLE_SERVICES,
  ...TRANSFER_SERVICES,
};

/** Names of the services that are React components. */
export const SERVICE_VIEWS = [
  ...PLATFORM_VIEWS,
  ...CALENDAR_VIEWS,
  ...EDITOR_VIEWS,
  ...STYLE_VIEWS,
];
