import { useLayoutEffect } from 'react';
import type { SystemBarsProps } from '../../src/services';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/colors';

/** Publishes the theme to the page, whose dialogs are outside the React tree. */
export function PreviewSystemBars({ colorScheme }: SystemBarsProps): null {
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    const colors = colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
    style.setProperty('color-scheme', colorScheme);
    for (const [token, color] of Object.entries(colors)) style.setProperty(`--${token}`, color);
  }, [colorScheme]);

  return null;
}
