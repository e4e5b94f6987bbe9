import { createContext } from 'react';

/** True for the screen behind an open confirmation dialog. */
export const IsConfirmingContext = createContext(false);
