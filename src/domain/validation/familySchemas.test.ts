import { listValidationErrors } from '../../../test/support/listValidationErrors';
import { DEFAULT_PARENT_COLORS } from '../family/parentPalette';
import { childSchema, parentsSchema } from './familySchemas';

describe('parentsSchema', () => {
  const alex = { name: 'Alex', color: DEFAULT_PARENT_COLORS.A };
  const sam = { name: 'Sam', color: DEFAULT_PARENT_COLORS.B };

  test('accepts the default colors', () => {
    expect(listValidationErrors(parentsSchema, { A: alex, B: sam })).toEqual([]);
  });

  test.each([
    ['the color of parent A', { color: alex.color }, 'B.color: colorsEqual'],
    ['a color outside the palette', { color: '#000000' }, 'B.color: invalidValue'],
    ['a blank name', { name: ' ' }, 'B.name: nameRequired'],
  ])('rejects a parent B with %s', (_, fields, expectedError) => {
    const parents = { A: alex, B: { ...sam, ...fields } };
    expect(listValidationErrors(parentsSchema, parents)).toEqual([expectedError]);
  });
});

test.each([
  [{ name: 'Emma', birthDate: null }, []],
  [{ name: 'Emma', birthDate: '2019-04-02' }, []],
  [{ name: 'Emma', birthDate: '2019-02-29' }, ['birthDate: invalidValue']],
  [{ name: '', birthDate: null }, ['name: nameRequired']],
])('the child %j has the errors %j', (child, expectedErrors) => {
  expect(listValidationErrors(childSchema, child)).toEqual(expectedErrors);
});
