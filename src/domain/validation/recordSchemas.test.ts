import { listValidationErrors } from '../../../test/support/listValidationErrors';
import { noteSchema } from './recordSchemas';

const note = { childId: 'emma', date: '2027-03-10', title: 'Dentist', body: 'No cavities' };

test.each([
  ['no title', { title: '' }],
  ['no body', { body: '' }],
  ['a title of 80 characters', { title: 'a'.repeat(80) }],
  ['a body of 5,000 characters', { body: 'a'.repeat(5000) }],
])('accepts a note with %s', (_, fields) => {
  expect(listValidationErrors(noteSchema, { ...note, ...fields })).toEqual([]);
});

test.each([
  ['only whitespace', { title: ' ', body: '\n' }, 'body: noteEmpty'],
  ['a title of 81 characters', { title: 'a'.repeat(81) }, 'title: titleTooLong'],
  ['a body of 5,001 characters', { body: 'a'.repeat(5001) }, 'body: bodyTooLong'],
])('rejects a note with %s', (_, fields, expectedError) => {
  expect(listValidationErrors(noteSchema, { ...note, ...fields })).toEqual([expectedError]);
});
