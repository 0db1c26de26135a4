import { PARENT_PALETTE } from '../domain/family/parentPalette';
import {
  blendColors,
  DARK_COLORS,
  FADED_PARENT_OPACITY,
  LIGHT_COLORS,
  ON_PARENT_COLOR,
} from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

// The formulas of WCAG 2.2.
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(PARENT_PALETTE)('text on $name has a contrast of 7 or more', ({ color }) => {
  expect(getContrast(ON_PARENT_COLOR, color)).toBeGreaterThanOrEqual(7);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each([
    ['text', 'background'],
    ['text', 'surface'],
    ['text', 'surfaceMuted'],
    ['text', 'surfaceRaised'],
    ['textMuted', 'background'],
    ['textMuted', 'surface'],
    ['textMuted', 'surfaceMuted'],
    ['textInverse', 'text'],
    ['danger', 'background'],
    ['danger', 'surface'],
    ['danger', 'dangerBackground'],
    ['warning', 'surface'],
    ['warning', 'warningBackground'],
  ])('has readable %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('has a visible outline on unchecked controls', () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });

  describe.each(['background', 'surface'])('over %s', (backdrop) => {
    test.each(PARENT_PALETTE)('has readable day numbers on faded $name', ({ color }) => {
      const fadedColor = blendColors(color, colors[backdrop], FADED_PARENT_OPACITY);

      expect(getContrast(colors.onFadedParent, fadedColor)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });
  });
});

test('blendColors mixes each channel by opacity', () => {
  expect(blendColors('#FF0000', '#0000FF', 0.25)).toBe('#4000bf');
});
