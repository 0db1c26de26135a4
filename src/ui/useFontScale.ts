import { createContext, useContext } from 'react';
import { MAX_FONT_SCALE } from './theme';

export const FontScaleContext = createContext(1);

/** The factor by which `Text` is scaled, for a width that must grow with its text. */
export function useFontScale(): number {
  return Math.min(useContext(FontScaleContext), MAX_FONT_SCALE);
}
