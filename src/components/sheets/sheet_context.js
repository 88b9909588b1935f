import {createContext, useContext} from 'react';

export const SheetContext = createContext(null);

/** Returns `closeSheet(result)` for the sheet that contains the caller. */
export function useCloseSheet() {
  return useContext(SheetContext).close;
}
