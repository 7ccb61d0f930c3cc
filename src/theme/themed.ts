import { createContext, useContext } from 'react';
import { DARK, LIGHT, type Palette } from './palette';

export const PaletteContext = createContext(LIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Builds a style sheet for each theme, and returns a hook that picks one. */
export function themed<T>(create: (palette: Palette) => T): () => T {
  const light = create(LIGHT);
  const dark = create(DARK);
  return function useThemedStyles() {
    return usePalette().isDark ? dark : light;
  };
}
