import { type } from 'arktype';
import { checkStayRange, localDateSchema, parentSlotSchema } from './fieldSchemas';
import { yearSchema } from './holidayRuleSchema';
import { rejectValue } from './validationCode';

const periodFieldsSchema = type({
  year: yearSchema,
  startDate: localDateSchema,
  endDate: localDateSchema,
  firstParent: parentSlotSchema,
  splitDate: localDateSchema.or('null'),
});

/** The rules that depend on the holiday's kind or its other periods are in `holidaySchema`. */
export const holidayPeriodSchema = periodFieldsSchema.narrow((period, traversal) => {
  const { startDate, endDate, splitDate } = period;
  if (!checkStayRange(period, traversal)) return false;
  return (
    splitDate === null ||
    (startDate < splitDate && splitDate <= endDate) ||
    rejectValue(traversal, 'splitOutsidePeriod', 'splitDate')
  );
});
