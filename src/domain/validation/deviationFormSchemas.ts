import { type } from 'arktype';
import { hasOverlap } from '../dates/dateRange';
import { checkStayRange, localDateSchema, parentSlotSchema } from './fieldSchemas';
import { commentSchema, deviationSchema } from './recordSchemas';
import { rejectValue } from './validationCode';

const childIdsSchema = type('string[]').narrow(
  (childIds, traversal) => childIds.length > 0 || rejectValue(traversal, 'childRequired'),
);

export const deviationFormSchema = deviationSchema.and({ childIds: childIdsSchema });

const swapRangeSchema = type({ startDate: localDateSchema, endDate: localDateSchema })
  .narrow(checkStayRange)
  .or('null');

/** Every error of a range is at its `endDate`. */
export const swapFormSchema = type({
  givingParent: parentSlotSchema,
  givenRange: swapRangeSchema,
  receivedRange: swapRangeSchema,
  comment: commentSchema,
  childIds: childIdsSchema,
}).narrow(({ givenRange, receivedRange }, traversal) => {
  if (!givenRange) rejectValue(traversal, 'nightsRequired', 'givenRange', 'endDate');
  if (!receivedRange) rejectValue(traversal, 'nightsRequired', 'receivedRange', 'endDate');
  if (!givenRange || !receivedRange) return false;
  return (
    !hasOverlap(givenRange, receivedRange) ||
    rejectValue(traversal, 'swapRangesOverlap', 'receivedRange', 'endDate')
  );
});
