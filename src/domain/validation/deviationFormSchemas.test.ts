import { createDeviation } from '../../../preview/scenarios/builders';
import { listValidationErrors } from '../../../test/support/listValidationErrors';
import { deviationFormSchema, swapFormSchema } from './deviationFormSchemas';

describe('deviationFormSchema', () => {
  const values = { ...createDeviation('2027-01-01', '2027-01-01', 'B'), childIds: ['emma'] };

  test.each([
    ['366 nights', { endDate: '2028-01-01' }],
    ['a comment of 500 characters', { comment: 'a'.repeat(500) }],
    ['a comment of 500 emoji', { comment: '🦄'.repeat(500) }],
    ['a comment of 500 characters after trimming', { comment: ` ${'a'.repeat(500)}\n` }],
  ])('accepts %s', (_, fields) => {
    expect(listValidationErrors(deviationFormSchema, { ...values, ...fields })).toEqual([]);
  });

  test.each([
    ['367 nights', { endDate: '2028-01-02' }, 'endDate: rangeTooLong'],
    ['a reversed range', { endDate: '2026-12-31' }, 'endDate: endBeforeStart'],
    ['an unknown reason', { reason: 'illness' }, 'reason: invalidValue'],
    ['a comment of 501 characters', { comment: 'a'.repeat(501) }, 'comment: commentTooLong'],
    ['no child', { childIds: [] }, 'childIds: childRequired'],
  ])('rejects %s', (_, fields, expectedError) => {
    expect(listValidationErrors(deviationFormSchema, { ...values, ...fields })).toEqual([
      expectedError,
    ]);
  });
});

describe('swapFormSchema', () => {
  const values = {
    givingParent: 'A',
    givenRange: { startDate: '2027-03-06', endDate: '2027-03-07' },
    receivedRange: { startDate: '2027-03-08', endDate: '2027-03-09' },
    comment: '',
    childIds: ['emma'],
  };

  test('accepts adjacent ranges', () => {
    expect(listValidationErrors(swapFormSchema, values)).toEqual([]);
  });

  test.each([
    ['no given nights', { givenRange: null }, 'givenRange.endDate: nightsRequired'],
    ['no received nights', { receivedRange: null }, 'receivedRange.endDate: nightsRequired'],
    [
      'given nights in 1989',
      { givenRange: { startDate: '1989-12-31', endDate: '1990-01-01' } },
      'givenRange.startDate: dateOutOfRange',
    ],
    [
      'ranges that share one night',
      { receivedRange: { startDate: '2027-03-07', endDate: '2027-03-09' } },
      'receivedRange.endDate: swapRangesOverlap',
    ],
    [
      '367 received nights',
      { receivedRange: { startDate: '2028-01-01', endDate: '2029-01-01' } },
      'receivedRange.endDate: rangeTooLong',
    ],
    ['a comment of 501 characters', { comment: 'a'.repeat(501) }, 'comment: commentTooLong'],
    ['no child', { childIds: [] }, 'childIds: childRequired'],
  ])('rejects %s', (_, fields, expectedError) => {
    expect(listValidationErrors(swapFormSchema, { ...values, ...fields })).toEqual([expectedError]);
  });
});
