import { findRuns } from '../calendar/findRuns';
import { getYearMonth } from '../dates/months';
import type { YearMonth } from '../dates/types';
import type { StoredDeviation } from '../schedule/storedTypes';
import type { DeviationSummary } from '../totals/summarizeDeviations';

export type DeviationMonth = { month: YearMonth; summaries: DeviationSummary<StoredDeviation>[] };

/**
 * Groups `summaries`, which are sorted by `startDate`, by their first month inside the period.
 * Both the months and their summaries are newest first.
 */
export function groupDeviationsByMonth(
  summaries: DeviationSummary<StoredDeviation>[],
): DeviationMonth[] {
  const newestFirst = [...summaries].reverse();
  return findRuns(newestFirst, (summary) => getYearMonth(summary.clippedRange.startDate)).map(
    ({ value, startIndex, length }) => ({
      month: value,
      summaries: newestFirst.slice(startIndex, startIndex + length),
    }),
  );
}
