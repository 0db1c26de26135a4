import { type } from 'arktype';
import { isLocalDate } from '../../domain/dates/localDate';
import { getTimestampDate } from '../../domain/dates/timestamp';
import { childSchema, parentsSchema } from '../../domain/validation/familySchemas';
import { weekdaySchema } from '../../domain/validation/fieldSchemas';
import { planSchema } from '../../domain/validation/planSchema';
import { deviationSchema, noteSchema } from '../../domain/validation/recordSchemas';

const idSchema = type(/^[\w-]{1,64}$/);

const timestampSchema = type(
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d[+-](0\d|1[0-4]):[0-5]\d$/,
).narrow((timestamp) => isLocalDate(getTimestampDate(timestamp)));

const storedSchema = type({ id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema });

const storedPlanSchema = planSchema.and({
  id: idSchema,
  createdAt: timestampSchema,
  rotations: storedSchema.array(),
  holidays: type({
    id: idSchema,
    rules: storedSchema.array(),
    periods: storedSchema.array(),
  }).array(),
  visitRules: storedSchema.array(),
});

const familyDataSchema = type({
  parents: parentsSchema.and({
    A: { id: idSchema, slot: "'A'" },
    B: { id: idSchema, slot: "'B'" },
  }),
  children: childSchema.and({ id: idSchema, planId: idSchema, createdAt: timestampSchema }).array(),
  plans: storedPlanSchema.array(),
  deviations: deviationSchema.and(storedSchema).and({ childId: idSchema }).array(),
  notes: noteSchema.and(storedSchema).array(),
  preferences: {
    selectedChildId: idSchema.or('null'),
    language: "'en' | 'nb' | null",
    firstWeekday: weekdaySchema.or('null'),
    colorScheme: "'light' | 'dark' | null",
    isHolidayHintDismissed: 'boolean',
  },
});

/** The forms' schemas, plus ids and timestamps. Unknown keys are dropped, never stored. */
export const backupSchema = type({
  createdAt: timestampSchema,
  data: familyDataSchema,
}).onDeepUndeclaredKey('delete');
