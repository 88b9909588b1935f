import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

/** Keeps a LiveQuery up to date while the calling screen has the focus. */
export function useLiveQuery(liveQuery) {
  useFocusEffect(
    useCallback(() => {
      liveQuery.subscribe();
      return liveQuery.unsubscribe;
    }, [liveQuery]),
  );
}
