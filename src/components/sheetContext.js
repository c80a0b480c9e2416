import { createContext } from 'react';

/** `{ isClosing }` inside a sheet, null elsewhere. */
export const SheetContext = createContext(null);

export const SHEET_ANIMATION_MS = 180;
