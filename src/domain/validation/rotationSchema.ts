import { type } from 'arktype';
import {
  checkIntegerBetween,
  localDateSchema,
  localTimeSchema,
  parentSlotSchema,
  weekdaySchema,
} from './fieldSchemas';
import { rejectValue } from './validationCode';

export const MAX_CYCLE_LENGTH = 56;

const checkCycleLength = checkIntegerBetween(1, MAX_CYCLE_LENGTH, 'cycleLengthOutOfRange');

export const cycleLengthSchema = type('number').narrow(checkCycleLength);

const twoWeekPatternSchema = parentSlotSchema.array().exactlyLength(14);

const weekendOrdinalsSchema = type('1 <= number.integer <= 5')
  .array()
  .narrow((ordinals, traversal) => {
    if (ordinals.length === 0) return rejectValue(traversal, 'weekendOrdinalsEmpty');
    return new Set(ordinals).size === ordinals.length || rejectValue(traversal, 'invalidValue');
  });

export const rotationCycleSchema = type.or(
  {
    type: "'one_week' | 'two_week'",
    startDate: localDateSchema,
    startParent: parentSlotSchema,
    handoverWeekday: weekdaySchema,
  },
  {
    type: "'custom'",
    startDate: localDateSchema,
    pattern: parentSlotSchema
      .array()
      .narrow((pattern, traversal) => checkCycleLength(pattern.length, traversal)),
  },
  { type: "'week_parity'", handoverWeekday: weekdaySchema, pattern: twoWeekPatternSchema },
  {
    type: "'monthly_weekends'",
    weekendOrdinals: weekendOrdinalsSchema,
    weekendBasis: "'friday' | 'full_weekend'",
    pattern: twoWeekPatternSchema,
  },
);

export const rotationSchema = rotationCycleSchema.and({
  validFrom: localDateSchema.or('null'),
  handoverTime: localTimeSchema.or('null'),
});
