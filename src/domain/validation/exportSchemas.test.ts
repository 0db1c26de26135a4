import { listValidationErrors } from '../../../test/support/listValidationErrors';
import { exportMonthsSchema, exportRangeSchema } from './exportSchemas';

test.each([
  ['2027-02', ['endMonth: endBeforeStart']],
  ['2027-03', []],
  ['2028-02', []],
  ['2028-03', ['endMonth: overTwelveMonths']],
])('the months 2027-03 to %s have the errors %j', (endMonth, expectedErrors) => {
  const months = { startMonth: '2027-03', endMonth };
  expect(listValidationErrors(exportMonthsSchema, months)).toEqual(expectedErrors);
});

test.each([
  ['2027-03-10', '2027-03-09', ['endDate: endBeforeStart']],
  ['2027-03-10', '2027-03-10', []],
  ['2027-03-10', '2032-03-09', []],
  ['2027-03-10', '2032-03-10', ['endDate: overFiveYears']],
  ['2028-02-29', '2033-02-28', []],
  ['2028-02-29', '2033-03-01', ['endDate: overFiveYears']],
  ['1989-12-31', '1990-01-01', ['startDate: dateOutOfRange']],
])('the range %s to %s has the errors %j', (startDate, endDate, expectedErrors) => {
  expect(listValidationErrors(exportRangeSchema, { startDate, endDate })).toEqual(expectedErrors);
});
