import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds the app's stores and, while a user is signed in, the stores of their session. */
export const StoresContext = createContext(null);

export const useStores = () => useContext(StoresContext);

export const useStoreState = (storeName, selector) => useStore(useStores()[storeName], selector);
