import {createContext, useContext} from 'react';

export const ReaderContext = createContext(null);

/** Returns `{noteStyle, metrics, attachments, onOpenPicture, onToggleItem}`. */
export function useReader() {
  return useContext(ReaderContext);
}
