import {createContext, useContext} from 'react';

/** Holds `{store, services, nativeComponents}`. */
export const AppContext = createContext(null);
export const LanguageContext = createContext('ja');

export function useStore() {
  return useContext(AppContext).store;
}

export function useServices() {
  return useContext(AppContext).services;
}

export function useNativeComponents() {
  return useContext(AppContext).nativeComponents;
}

export function useLanguage() {
  return useContext(LanguageContext);
}
