import { localTimeSchema, trimmedTextSchema } from './fieldSchemas';

test('text loses its NUL characters', () => {
  expect(trimmedTextSchema('Den\0tist')).toBe('Dentist');
});

test.each([
  ['00:00', true],
  ['23:59', true],
  ['12:60', false],
  ['112:00', false],
  ['12:00:00', false],
])('%s as a time is allowed: %s', (text, expectedResult) => {
  expect(localTimeSchema.allows(text)).toBe(expectedResult);
});
