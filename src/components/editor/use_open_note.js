import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {createId} from '../../utils/ids';

/**
 * Returns `openNote({noteId, shouldFocus})`; `{draft: {folderId, type}}` starts
 * a new note. A draft gets its id here, so that an unlock returns to it.
 */
export function useOpenNote() {
  const navigation = useNavigation();
  return useCallback(
    params => navigation.navigate('Note', {noteId: createId(), ...params}),
    [navigation],
  );
}
