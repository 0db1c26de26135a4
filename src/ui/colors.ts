/** Text and marks drawn on a parent color, in both color schemes and in print. */
export const ON_PARENT_COLOR = '#1D1B20';

/** How much of a parent color remains on the dates of a neighboring month. */
export const FADED_PARENT_OPACITY = 0.36;

export const LIGHT_COLORS = {
  background: '#FAF8F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F0ECE6',
  surfaceRaised: '#FFFFFF',
  border: '#E6E1DA',
  outline: '#8A858E',
  text: '#1D1B20',
  textMuted: '#66616B',
  textInverse: '#FFFFFF',
  onFadedParent: '#55505A',
  danger: '#B3261E',
  dangerBackground: '#FCE9E6',
  warning: '#7A4B00',
  warningBackground: '#FFF1D6',
  pressedOverlay: 'rgba(29, 27, 32, 0.14)',
  scrim: 'rgba(20, 19, 22, 0.45)',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#141316',
  surface: '#201E23',
  surfaceMuted: '#2B2930',
  surfaceRaised: '#46434C',
  border: '#343139',
  outline: '#7D7883',
  text: '#F6F3EE',
  textMuted: '#A9A4AE',
  textInverse: '#1D1B20',
  onFadedParent: '#F0ECF2',
  danger: '#FFB4AB',
  dangerBackground: '#40201D',
  warning: '#FFD591',
  warningBackground: '#3A2C10',
  pressedOverlay: 'rgba(255, 255, 255, 0.28)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

/** `#RRGGBB` of `color` drawn over `backdrop` at `opacity` (0 to 1). */
export function blendColors(color: string, backdrop: string, opacity: number): string {
  const backdropChannels = parseChannels(backdrop);
  const channels = parseChannels(color).map((channel, index) =>
    Math.round(channel * opacity + (backdropChannels[index] ?? 0) * (1 - opacity)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
