import { type } from 'arktype';
import { PARENT_PALETTE } from '../family/parentPalette';
import { localDateSchema, nameSchema } from './fieldSchemas';
import { rejectValue } from './validationCode';

const colorSchema = type('string').narrow(
  (color, traversal) =>
    PARENT_PALETTE.some((entry) => entry.color === color) || rejectValue(traversal, 'invalidValue'),
);

const parentSchema = type({ name: nameSchema, color: colorSchema });

export const parentsSchema = type({ A: parentSchema, B: parentSchema }).narrow(
  ({ A, B }, traversal) =>
    A.color !== B.color || rejectValue(traversal, 'colorsEqual', 'B', 'color'),
);

export const childSchema = type({ name: nameSchema, birthDate: localDateSchema.or('null') });
