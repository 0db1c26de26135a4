import type { ColumnSpan } from '../../domain/calendar/buildMonthLayout';

function toPercent(columnCount: number): string {
  return `${((columnCount / 7) * 100).toFixed(3)}%`;
}

/** The inline style that positions an absolute element over columns of a week row. */
export function getSpanStyle({ startColumn, columnCount }: ColumnSpan): string {
  return `left: ${toPercent(startColumn)}; width: ${toPercent(columnCount)}`;
}
