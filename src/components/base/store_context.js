import {getEnv} from 'mobx-state-tree';
import {createContext, useContext} from 'react';

export const StoreContext = createContext(null);

export function useStore() {
  return useContext(StoreContext);
}

// The native views that have no web build: WebView, MenuView and DatePicker.
export function useViews() {
  return getEnv(useStore()).views;
}
