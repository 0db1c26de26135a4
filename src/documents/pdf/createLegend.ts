import { PARENT_SLOTS, type ParentSlot } from '../../domain/family/parentSlot';
import { LIGHT_COLORS } from '../../ui/colors';
import { getParentNames } from '../getParentNames';
import type { DocumentSource } from '../types';
import { MIN_CONTENT_WIDTH } from './pageMetrics';
import type { Block } from './paginateSections';
import { renderHtml, type Html } from './renderHtml';
import { estimateTextWidth } from './splitLines';

/** `symbol` is a sample of a mark in the grid. */
export type LegendMark = { symbol: Html; label: string };

const FONT_SIZE = 13;
const LINE_HEIGHT = 20;
const TOP_PADDING = 8;
/** The swatch, the night count and the gaps of one parent. */
const PARENT_FIXED_WIDTH = 130;

export const DEVIATION_DOT = renderHtml`<i class="dot"></i>`;

export const LEGEND_STYLES = renderHtml`
.legend { padding-top: ${TOP_PADDING}px; line-height: ${LINE_HEIGHT}px; }
.legend-row { display: flex; flex-wrap: wrap; column-gap: 18px; }
.legend-row > span { display: flex; align-items: center; column-gap: 6px; }
.legend-parents { font-size: ${FONT_SIZE}px; }
.legend-marks { font-size: 10px; }
.swatch { flex: none; width: 22px; height: 14px; border-radius: 5px; }
.dot { display: block; width: 7px; height: 7px; border-radius: 50%; background: ${LIGHT_COLORS.text}; }
`;

export function createLegend(
  { parents, localization: { t } }: DocumentSource,
  nightCounts: Record<ParentSlot, number>,
  marks: LegendMark[],
): Block {
  const names = getParentNames(parents);
  const parentsWidth = estimateTextWidth(names.A + names.B, FONT_SIZE) + 2 * PARENT_FIXED_WIDTH;
  const lineCount = Math.ceil(parentsWidth / MIN_CONTENT_WIDTH) + 1;

  const parentItems = PARENT_SLOTS.map(
    (slot) => renderHtml`
      <span><i class="swatch parent-${slot}"></i><b>${names[slot]}</b> <span class="muted">${t('common.nights', { count: nightCounts[slot] })}</span></span>`,
  );
  const markItems = marks.map(({ symbol, label }) => renderHtml`<span>${symbol} ${label}</span>`);

  return {
    height: TOP_PADDING + lineCount * LINE_HEIGHT,
    html: renderHtml`
      <div class="legend">
        <div class="legend-row legend-parents">${parentItems}</div>
        <div class="legend-row legend-marks muted"><span>${t('documents.legend.nights')}</span>${markItems}</div>
      </div>`,
  };
}
