import { createExportSettings, findPeriodError, getNext12Months } from './exportSettings';

const defaults = createExportSettings({}, '2027-03-10');

test('leaves comments and notes out by default', () => {
  expect(defaults).toMatchObject({ includeComments: false, includeNotes: false });
});

test('presets the months and the year from the month that was open', () => {
  expect(createExportSettings({ month: '2028-06' }, '2027-03-10')).toMatchObject({
    startMonth: '2028-06',
    endMonth: '2028-06',
    year: 2028,
  });
});

test.each([
  ['2027-03-10', { startDate: '2027-03-01', endDate: '2028-02-29' }],
  ['2099-06-15', { startDate: '2099-06-01', endDate: '2099-12-31' }],
])('the next twelve months from %s stay within the supported dates', (today, expectedRange) => {
  expect(getNext12Months(today)).toEqual(expectedRange);
});

test.each([
  ['2027-03', undefined],
  ['2028-02', undefined],
  ['2028-03', 'overTwelveMonths'],
  ['2027-02', 'endBeforeStart'],
])('months from 2027-03 to %s give the error %s', (endMonth, expectedCode) => {
  expect(findPeriodError({ ...defaults, endMonth })?.message).toBe(expectedCode);
});

describe.each([
  ['report', 'recordRange'],
  ['csv', 'recordRange'],
  ['icalendar', 'icalendarRange'],
] as const)('for documentType %s', (documentType, field) => {
  test.each([
    ['2027-03-10', '2027-03-10', undefined],
    ['2027-03-10', '2027-03-09', 'endBeforeStart'],
    ['2027-03-10', '2032-03-09', undefined],
    ['2027-03-10', '2032-03-10', 'overFiveYears'],
    ['2028-02-29', '2033-02-28', undefined],
    ['2028-02-29', '2033-03-01', 'overFiveYears'],
  ])('%s to %s gives the error %s', (startDate, endDate, expectedCode) => {
    const settings = { ...defaults, documentType, [field]: { startDate, endDate } };

    expect(findPeriodError(settings)?.message).toBe(expectedCode);
  });
});

test('ignores the period of a document that is not chosen', () => {
  expect(
    findPeriodError({ ...defaults, documentType: 'year', endMonth: '2020-01' }),
  ).toBeUndefined();
});
