import { getDefaultTerms } from './defaultTerms';
import { getExampleRange } from './fitDateRule';

const TODAY = '2027-03-10';

test.each([
  ['winter', '2027-02-22', '2027-02-28'],
  ['autumn', '2027-10-04', '2027-10-10'],
  ['easter', '2027-03-20', '2027-03-29'],
  ['summer', '2027-07-05', '2027-07-25'],
  ['christmas', '2027-12-20', '2028-01-01'],
  ['custom', '2027-03-11', '2027-03-11'],
])('the default dates of %s run from %s to %s', (kind, startDate, endDate) => {
  expect(getExampleRange(getDefaultTerms(kind, TODAY).dateRule, 2027)).toEqual({
    startDate,
    endDate,
  });
});

test.each([
  ['winter', 'alternate_even_A'],
  ['summer', 'A'],
])('the default assignment of %s is %s', (kind, expectedAssignment) => {
  expect(getDefaultTerms(kind, TODAY).assignment).toBe(expectedAssignment);
});
