import { createContext } from 'react';

/** Returns the function that unregisters the sheet. */
type RegisterOpenSheet = () => () => void;

export const SheetHostContext = createContext<RegisterOpenSheet>(
  () => () => {},
);
