import {createContext, useContext} from 'react';

export const StoreContext = createContext(null);

/** Returns the root store; `services` holds what the entry point handed in. */
export function useStores() {
  return useContext(StoreContext);
}
