import { type } from 'arktype';
import { holidayListSchema } from './holidaySchema';
import { rotationSchema } from './rotationSchema';
import { rejectValue } from './validationCode';
import { visitRuleSchema } from './visitRuleSchema';

/** Empty, or versions with distinct `validFrom` values of which exactly one is null. */
const rotationListSchema = rotationSchema.array().narrow((rotations, traversal) => {
  const validFroms = rotations.map(({ validFrom }) => validFrom);
  const duplicateIndex = validFroms.findIndex((date, index) => validFroms.indexOf(date) < index);
  if (duplicateIndex >= 0) {
    return rejectValue(traversal, 'rotationStartTaken', duplicateIndex, 'validFrom');
  }
  return (
    rotations.length === 0 ||
    validFroms.includes(null) ||
    rejectValue(traversal, 'invalidValue', 0, 'validFrom')
  );
});

/** Undeclared keys, such as ids and timestamps, pass through unchecked. */
export const planSchema = type({
  rotations: rotationListSchema,
  holidays: holidayListSchema,
  visitRules: visitRuleSchema.array(),
});
