import {useEffect, useState} from 'react';
import {normalizeTag} from '../../rules/tags';
import {useStores} from '../hooks/use_stores';

const MAX_SUGGESTION_COUNT = 12;

/** Returns the most used tags that start with `text` and are not in `tags`. */
export function useTagSuggestions(text, tags) {
  const {notes, toasts} = useStores();
  const [libraryTags, setLibraryTags] = useState([]);

  useEffect(() => {
    toasts.reportFailure(notes.listTags().then(setLibraryTags));
  }, [notes, toasts]);

  const prefix = normalizeTag(text);
  return libraryTags
    .filter(tag => tag.startsWith(prefix) && !tags.includes(tag))
    .slice(0, MAX_SUGGESTION_COUNT);
}
