import {getCalendars} from 'expo-localization';
import {Platform} from 'react-native';
import {AndroidDateTimePicker} from './android_date_time_picker';
import {IosDateTimePicker} from './ios_date_time_picker';
import {createNotifier} from './notifier';
import {orientation} from './orientation';

export function createCalendarServices() {
  return {
    notifier: createNotifier(),
    // Both systems number Sunday as 1.
    locale: {getFirstWeekday: () => getCalendars()[0].firstWeekday - 1},
    orientation,
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
