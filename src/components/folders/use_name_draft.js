import {useEffect} from 'react';
import {useStores} from '../hooks/use_stores';

/**
 * A lock closes the folder form without asking, so this keeps the typed name and
 * restores it when the form reopens. Returns a function that discards it.
 */
export function useNameDraft({initialValues, setFieldValue, values}, folderId) {
  const {folders} = useStores();
  const {name} = values;
  const isEdited = name !== initialValues.name;

  useEffect(() => {
    const draft = folders.name_draft;
    if (draft && draft.folderId === folderId) {
      setFieldValue('name', draft.name);
    }
  }, [folderId, folders, setFieldValue]);

  useEffect(() => {
    folders.setNameDraft(isEdited ? {folderId, name} : null);
  }, [folderId, folders, isEdited, name]);

  return () => folders.setNameDraft(null);
}
