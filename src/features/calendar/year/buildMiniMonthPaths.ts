import {
  getDisplayedHoliday,
  type MonthCell,
  type MonthLayout,
} from '../../../domain/calendar/buildMonthLayout';
import { findRuns } from '../../../domain/calendar/findRuns';
import type { ParentSlot } from '../../../domain/family/parentSlot';

/** In points. The drawing is stretched horizontally to the available width. */
export const COLUMN_WIDTH = 16;
export const ROW_HEIGHT = 18;
export const BAND_HEIGHT = 16;

/** The cue besides color: A's bands are pills and B's are rounded rectangles. */
export const BAND_RADII: Record<ParentSlot, number> = { A: 7.5, B: 4 };

const BAND_INSET = 0.5;
const UNDERLINE_INSET = 4.5;
const UNDERLINE_OFFSET = 14.5;

/** SVG path data. One path for each parent replaces up to 31 views. */
export type MiniMonthPaths = Record<ParentSlot | 'holidays', string>;

function buildBandPath(
  rowIndex: number,
  startColumn: number,
  columnCount: number,
  radius: number,
): string {
  const left = startColumn * COLUMN_WIDTH + BAND_INSET;
  const top = rowIndex * ROW_HEIGHT + (ROW_HEIGHT - BAND_HEIGHT) / 2;
  const width = columnCount * COLUMN_WIDTH - 2 * BAND_INSET - 2 * radius;
  const height = BAND_HEIGHT - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${left + radius} ${top}h${width}${arc} ${radius} ${radius}v${height}${arc} -${radius} ${radius}` +
    `h-${width}${arc} -${radius} -${radius}v-${height}${arc} ${radius} -${radius}z`
  );
}

function buildUnderlinePath(rowIndex: number, startColumn: number, columnCount: number): string {
  const left = startColumn * COLUMN_WIDTH + UNDERLINE_INSET;
  const width = columnCount * COLUMN_WIDTH - 2 * UNDERLINE_INSET;
  return `M${left} ${rowIndex * ROW_HEIGHT + UNDERLINE_OFFSET}h${width}`;
}

function getCellParent({ isInMonth, day }: MonthCell): ParentSlot | null {
  return isInMonth ? day.effectiveParent : null;
}

/** An underline ends with its band, so that it never crosses the gap at a handover. */
function getHolidayParent(cell: MonthCell): ParentSlot | 'unassigned' | null {
  if (!cell.isInMonth || getDisplayedHoliday(cell.day) === null) return null;
  return cell.day.effectiveParent ?? 'unassigned';
}

/** Leaves out the dates of the neighboring months. */
export function buildMiniMonthPaths(layout: MonthLayout): MiniMonthPaths {
  const paths = { A: '', B: '', holidays: '' };
  layout.rows.forEach(({ cells }, rowIndex) => {
    for (const { value: parent, startIndex, length } of findRuns(cells, getCellParent)) {
      if (parent) paths[parent] += buildBandPath(rowIndex, startIndex, length, BAND_RADII[parent]);
    }
    for (const { value: parent, startIndex, length } of findRuns(cells, getHolidayParent)) {
      if (parent) paths.holidays += buildUnderlinePath(rowIndex, startIndex, length);
    }
  });
  return paths;
}
