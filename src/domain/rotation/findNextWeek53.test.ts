import { findNextWeek53 } from './findNextWeek53';

test.each([
  ['2026-06-01', 1, '2026-12-28', '2027-01-10'],
  ['2027-01-10', 1, '2026-12-28', '2027-01-10'],
  ['2027-01-11', 1, '2032-12-27', '2033-01-09'],
  ['2027-01-11', 5, '2027-01-01', '2027-01-14'],
])(
  'the next week 53 on %s with handover weekday %i starts on %s',
  (date, weekday, startDate, endDate) => {
    expect(findNextWeek53(date, weekday)).toEqual({ startDate, endDate });
  },
);
