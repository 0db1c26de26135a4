import type { PaperSize } from '../types';

// All lengths are CSS pixels, 96 to the inch.

const LETTER_REGIONS = 'US CA MX PR PH CL CO CR GT NI PA SV VE BZ'.split(' ');
const PAPER_HEIGHTS: Record<PaperSize, number> = { A4: 1122, Letter: 1056 };

/** iOS may lay a page out about 7% larger than Chromium, so the rest of the page stays empty. */
const USED_HEIGHT_RATIO = 0.88;

export const PAGE_PADDING = 44;
export const HEADER_HEIGHT = 68;
export const FOOTER_HEIGHT = 28;

/** The width between the paddings in the narrowest layout, A4 on iOS. Line estimates use it. */
export const MIN_CONTENT_WIDTH = 740 - 2 * PAGE_PADDING;

export function getPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'Letter' : 'A4';
}

/** The height between a page's header and its footer. */
export function getBodyHeight(paperSize: PaperSize): number {
  const usedHeight = Math.floor(PAPER_HEIGHTS[paperSize] * USED_HEIGHT_RATIO);
  return usedHeight - PAGE_PADDING - HEADER_HEIGHT - FOOTER_HEIGHT;
}
