import { getExampleRange } from './fitDateRule';
import { getFathersDayRule, getMothersDayRule } from './parentDays';

describe.each([
  ['2027-02-14', ['NO']],
  ['2027-03-07', ['GB', 'IE']],
  ['2027-05-02', ['ES', 'PT', 'HU', 'LT']],
  ['2027-05-09', ['US']],
  ['2027-05-10', ['MX']],
  ['2027-05-26', ['PL']],
  ['2027-05-30', ['SE', 'FR']],
])("Mother's Day on %s", (date, regionCodes) => {
  test.each(regionCodes)('is that of region %s', (regionCode) => {
    expect(getExampleRange(getMothersDayRule(regionCode), 2027)).toEqual({
      startDate: date,
      endDate: date,
    });
  });
});

describe.each([
  ['2027-03-19', ['ES', 'IT', 'PT']],
  ['2027-05-06', ['DE']],
  ['2027-06-05', ['DK']],
  ['2027-06-06', ['CH', 'LT']],
  ['2027-06-13', ['AT', 'BE']],
  ['2027-06-20', ['US']],
  ['2027-06-23', ['PL']],
  ['2027-08-08', ['BR']],
  ['2027-09-05', ['AU', 'NZ']],
  ['2027-11-14', ['NO', 'SE', 'FI', 'IS', 'EE']],
])("Father's Day on %s", (date, regionCodes) => {
  test.each(regionCodes)('is that of region %s', (regionCode) => {
    expect(getExampleRange(getFathersDayRule(regionCode), 2027)).toEqual({
      startDate: date,
      endDate: date,
    });
  });
});
