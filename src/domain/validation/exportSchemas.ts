import { type } from 'arktype';
import { getYear } from '../dates/localDate';
import { countMonths } from '../dates/months';
import { checkDateOrder, localDateSchema } from './fieldSchemas';
import { rejectValue } from './validationCode';

const MAX_MONTH_COUNT = 12;
const MAX_YEAR_COUNT = 5;

export const exportMonthsSchema = type({ startMonth: 'string', endMonth: 'string' }).narrow(
  ({ startMonth, endMonth }, traversal) => {
    const monthCount = countMonths(startMonth, endMonth);
    if (monthCount < 1) return rejectValue(traversal, 'endBeforeStart', 'endMonth');
    return monthCount <= MAX_MONTH_COUNT || rejectValue(traversal, 'overTwelveMonths', 'endMonth');
  },
);

export const exportRangeSchema = type({
  startDate: localDateSchema,
  endDate: localDateSchema,
}).narrow((range, traversal) => {
  if (!checkDateOrder(range, traversal)) return false;
  // The comparison is lexical, so it also holds for 29 February in a common year.
  const anniversary = `${getYear(range.startDate) + MAX_YEAR_COUNT}${range.startDate.slice(4)}`;
  return range.endDate < anniversary || rejectValue(traversal, 'overFiveYears', 'endDate');
});
