import { createContext, useContext } from 'react';
import { palettes, type Palette, type Scheme } from './tokens/colors';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}
