import {DateTimePicker} from './date_time_picker';
import {createNotifier} from './notifier';

function getFirstWeekday() {
  // Intl numbers Sunday as 7.
  return new Intl.Locale(navigator.language).getWeekInfo().firstDay % 7;
}

export function createCalendarServices() {
  return {
    notifier: createNotifier(),
    locale: {getFirstWeekday},
    // A desktop window cannot be held in one orientation, so this only records.
    orientation: {
      isLocked: false,
      async setLocked(isLocked) {
        this.isLocked = isLocked;
      },
    },
    DateTimePicker,
  };
}
