import { createContext, use } from 'react';

import { darkColors, lightColors, type Colors } from './tokens';

export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
