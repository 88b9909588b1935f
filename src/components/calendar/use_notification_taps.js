import {useNavigation} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useOpenNote} from '../editor/use_open_note';
import {useStores} from '../hooks/use_stores';

/** Opens what a tapped notification is about, once the app is unlocked. */
export function useNotificationTaps() {
  const {locks, reminders, sheets} = useStores();
  const navigation = useNavigation();
  const openNote = useOpenNote();

  const openReminder = useLatestCallback(({noteId}) => {
    reminders.setTappedId(null);
    sheets.removeAll();
    if (noteId) {
      openNote({noteId});
    } else {
      navigation.popTo('Tabs', {
        screen: 'HomeTab',
        params: {screen: 'Today', initial: false},
      });
    }
  });

  useEffect(
    () =>
      reaction(
        () => !locks.is_app_locked && reminders.tapped_reminder,
        reminder => reminder && openReminder(reminder),
        {fireImmediately: true},
      ),
    [locks, openReminder, reminders],
  );
}
