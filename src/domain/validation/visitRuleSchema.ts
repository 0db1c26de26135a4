import { type } from 'arktype';
import { checkDateOrder, localDateSchema, localTimeSchema, parentSlotSchema } from './fieldSchemas';
import { rejectValue } from './validationCode';

export const visitRuleSchema = type({
  parent: parentSlotSchema,
  startDate: localDateSchema,
  endDate: localDateSchema.or('null'),
  intervalWeeks: '1 | 2',
  startTime: localTimeSchema,
  endTime: localTimeSchema,
})
  .narrow(
    ({ startDate, endDate }, traversal) =>
      endDate === null || checkDateOrder({ startDate, endDate }, traversal),
  )
  .narrow(
    ({ startTime, endTime }, traversal) =>
      startTime < endTime || rejectValue(traversal, 'endTimeNotAfterStart', 'endTime'),
  );
