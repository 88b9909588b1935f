import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Mounts the Note screen when idle, so that its page loads before the tap. */
export function usePreloadEditor() {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const handle = requestIdleCallback(() => navigation.preload('Note'));
      return () => cancelIdleCallback(handle);
    }, [navigation]),
  );
}
