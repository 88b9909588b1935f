import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns `openNote({noteId})`; `{draft: {folderId, type}}` starts a new one. */
export function useOpenNote() {
  const navigation = useNavigation();
  return useCallback(
    params => navigation.navigate('Note', params),
    [navigation],
  );
}
