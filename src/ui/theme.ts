import { useTheme as useRestyleTheme } from '@shopify/restyle';
import type { ParentSlot } from '../domain/family/parentSlot';
import type { ColorScheme } from '../domain/family/types';
import { DARK_COLORS, LIGHT_COLORS, ON_PARENT_COLOR } from './colors';
import { FONT_FAMILIES } from './fonts';

export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

const METRICS = {
  spacing: { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24 },
  borderRadii: { none: 0, small: 6, field: 12, band: 16, card: 18, sheet: 24, full: 999 },
  textVariants: {
    defaults: { fontFamily: regular, fontSize: 15, lineHeight: 21, color: 'text' },
    figure: { fontFamily: bold, fontSize: 34, lineHeight: 40 },
    title: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
    heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
    row: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
    body: {},
    control: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
    secondary: { fontSize: 14, lineHeight: 19, color: 'textMuted' },
    section: { fontFamily: semibold, fontSize: 13, lineHeight: 18, color: 'textMuted' },
    caption: { fontFamily: medium, fontSize: 12, lineHeight: 16, color: 'textMuted' },
  },
} as const;

export type Theme = typeof METRICS & {
  colorScheme: ColorScheme;
  colors: typeof LIGHT_COLORS & Record<'parentA' | 'parentB' | 'onParent' | 'transparent', string>;
};

export type ColorToken = keyof Theme['colors'];

export function createTheme(
  colorScheme: ColorScheme,
  parentColors: Record<ParentSlot, string>,
): Theme {
  return {
    ...METRICS,
    colorScheme,
    colors: {
      ...(colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS),
      parentA: parentColors.A,
      parentB: parentColors.B,
      onParent: ON_PARENT_COLOR,
      transparent: 'transparent',
    },
  };
}

export function useTheme(): Theme {
  return useRestyleTheme<Theme>();
}

export function getParentToken(slot: ParentSlot): ColorToken {
  return slot === 'A' ? 'parentA' : 'parentB';
}
