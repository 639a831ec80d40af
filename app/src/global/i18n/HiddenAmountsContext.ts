import { createContext } from 'react';

/** While the value is true, `useFormatters` masks amounts. */
export const HiddenAmountsContext = createContext(false);
