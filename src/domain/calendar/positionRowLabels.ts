import type { ParentSlot } from '../family/parentSlot';
import type { ColumnSpan, HolidaySpan, MonthCell, MonthRow } from './buildMonthLayout';
import { findRuns } from './findRuns';

export type NameLabel = ColumnSpan & { parent: ParentSlot; isAbovePill: boolean };

function getEndColumn(span: ColumnSpan): number {
  return span.startColumn + span.columnCount;
}

/** The runs of the row's cells that match `predicate`. */
export function findColumnSpans(
  row: MonthRow,
  predicate: (cell: MonthCell) => boolean,
): ColumnSpan[] {
  return findRuns(row.cells, predicate)
    .filter((run) => run.value)
    .map((run) => ({ startColumn: run.startIndex, columnCount: run.length }));
}

function clipToMonth<Span extends ColumnSpan>(row: MonthRow, spans: Span[]): Span[] {
  const monthSpans = findColumnSpans(row, (cell) => cell.isInMonth);
  return spans.flatMap((span) =>
    monthSpans.flatMap((monthSpan) => {
      const startColumn = Math.max(span.startColumn, monthSpan.startColumn);
      const columnCount = Math.min(getEndColumn(span), getEndColumn(monthSpan)) - startColumn;
      return columnCount > 0 ? [{ ...span, startColumn, columnCount }] : [];
    }),
  );
}

/**
 * Positions a row's holiday pills and parent names within the month's own dates. A name shares
 * the bottom line with the pills: it ends before the next pill, or moves above one at its start.
 */
export function positionRowLabels(
  row: MonthRow,
  hasHolidayPills: boolean,
): { names: NameLabel[]; pills: HolidaySpan[] } {
  const pills = hasHolidayPills ? clipToMonth(row, row.holidaySpans) : [];
  const names = clipToMonth(row, row.bands).flatMap(({ parent, startColumn, columnCount }) => {
    if (parent === null) return [];
    const nextPill = pills.find((pill) => getEndColumn(pill) > startColumn);
    const freeColumnCount = nextPill ? nextPill.startColumn - startColumn : columnCount;
    const isAbovePill = freeColumnCount <= 0;
    const labelColumnCount = isAbovePill ? columnCount : Math.min(columnCount, freeColumnCount);
    return [{ parent, startColumn, columnCount: labelColumnCount, isAbovePill }];
  });
  return { names, pills };
}
