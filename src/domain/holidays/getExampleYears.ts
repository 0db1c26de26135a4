import { MAX_YEAR, MIN_YEAR } from '../dates/localDate';
import type { Holiday, HolidayRule } from '../schedule/types';

export type ExampleYears = {
  /** The viewed year, or the nearest one that the edit affects. A year with periods is skipped. */
  exampleYear: number;
  /** Never after the first coming year that the edit affects, so that the preview includes it. */
  firstPreviewYear: number;
};

/** The years that a rule form shows for an edit of the years `firstYear` to `lastYear`. */
export function getExampleYears(
  holiday: Holiday,
  { firstYear, lastYear }: Pick<HolidayRule, 'firstYear' | 'lastYear'>,
  viewedYear: number,
  currentYear: number,
): ExampleYears {
  const minYear = firstYear ?? MIN_YEAR;
  const maxYear = lastYear ?? MAX_YEAR;
  const periodYears = holiday.periods.map((period) => period.year);
  let exampleYear = Math.min(Math.max(viewedYear, minYear), maxYear);
  while (exampleYear < maxYear && periodYears.includes(exampleYear)) exampleYear += 1;
  return { exampleYear, firstPreviewYear: Math.min(exampleYear, Math.max(minYear, currentYear)) };
}
