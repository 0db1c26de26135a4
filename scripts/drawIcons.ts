import { chromium } from '@playwright/test';
import { DEFAULT_PARENT_COLORS } from '../src/domain/family/parentPalette';
import type { ParentSlot } from '../src/domain/family/parentSlot';
import { ON_PARENT_COLOR } from '../src/ui/colors';
import { findChromium } from './findChromium';

const IMAGE_SIZE = 1024;

/** The motif is a square of MOTIF_SIZE units: three calendar rows with a handover in each. */
const MOTIF_SIZE = 100;
const GAP = 5;
const ROW_HEIGHT = (MOTIF_SIZE - 2 * GAP) / 3;
const HANDOVER_RADIUS = ROW_HEIGHT / 2;
const EDGE_RADIUS = 6;
const OUTLINE_WIDTH = 4;
const ROWS = [
  { firstParent: 'A', secondParent: 'B', handoverX: 66 },
  { firstParent: 'B', secondParent: 'A', handoverX: 50 },
  { firstParent: 'A', secondParent: 'B', handoverX: 34 },
] as const;

type Band = { parent: ParentSlot; left: number; right: number; top: number };

const BANDS: Band[] = ROWS.flatMap(({ firstParent, secondParent, handoverX }, rowIndex) => {
  const top = rowIndex * (ROW_HEIGHT + GAP);
  return [
    { parent: firstParent, left: 0, right: handoverX - GAP / 2, top },
    { parent: secondParent, left: handoverX + GAP / 2, right: MOTIF_SIZE, top },
  ];
});

/** As in the month grid, a band is round at a handover and nearly square where it continues. */
function drawBand({ parent, left, right, top }: Band, unit: number, isMonochrome: boolean): string {
  const leftRadius = (left === 0 ? EDGE_RADIUS : HANDOVER_RADIUS) * unit;
  const rightRadius = (right === MOTIF_SIZE ? EDGE_RADIUS : HANDOVER_RADIUS) * unit;
  const monochromeFills = {
    A: 'background: black',
    B: `box-shadow: inset 0 0 0 ${OUTLINE_WIDTH * unit}px black`,
  };
  const fill = isMonochrome
    ? monochromeFills[parent]
    : `background: ${DEFAULT_PARENT_COLORS[parent]}`;
  return `<div style="position: absolute; left: ${left * unit}px; top: ${top * unit}px;
    width: ${(right - left) * unit}px; height: ${ROW_HEIGHT * unit}px; ${fill};
    border-radius: ${leftRadius}px ${rightRadius}px ${rightRadius}px ${leftRadius}px"></div>`;
}

type Icon = { name: string; motifPixels: number; background: string; isMonochrome: boolean };

/** Android may mask everything outside a circle of 61% of the image, so its motif is smaller. */
const ICONS: Icon[] = [
  { name: 'icon', motifPixels: 640, background: ON_PARENT_COLOR, isMonochrome: false },
  { name: 'adaptive-icon', motifPixels: 420, background: 'none', isMonochrome: false },
  { name: 'monochrome-icon', motifPixels: 420, background: 'none', isMonochrome: true },
  { name: 'splash-icon', motifPixels: 560, background: 'none', isMonochrome: false },
];

function drawIcon({ motifPixels, background, isMonochrome }: Icon): string {
  const bands = BANDS.map((band) => drawBand(band, motifPixels / MOTIF_SIZE, isMonochrome));
  return `<body style="background: ${background}">
    <div style="position: fixed; inset: ${(IMAGE_SIZE - motifPixels) / 2}px">${bands.join('')}</div>`;
}

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const icon of ICONS) {
    await page.setContent(drawIcon(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void writeIcons();
