import { positionRowLabels } from './positionRowLabels';

const EASTER = { kind: 'easter' };

/** One band of parent A across the row, whose first `neighborCount` cells are in another month. */
function createRow({ holidaySpans = [], neighborCount = 0 }) {
  return {
    cells: Array.from({ length: 7 }, (_, index) => ({ isInMonth: index >= neighborCount })),
    bands: [{ parent: 'A', startColumn: 0, columnCount: 7 }],
    holidaySpans,
  };
}

test('a name starts on the first date of the month', () => {
  const { names } = positionRowLabels(createRow({ neighborCount: 3 }), true);

  expect(names).toEqual([{ parent: 'A', startColumn: 3, columnCount: 4, isAbovePill: false }]);
});

test('a name ends before a later pill', () => {
  const row = createRow({ holidaySpans: [{ holiday: EASTER, startColumn: 2, columnCount: 5 }] });

  expect(positionRowLabels(row, true).names).toMatchObject([
    { columnCount: 2, isAbovePill: false },
  ]);
});

test('a name moves above a pill at its start', () => {
  const row = createRow({ holidaySpans: [{ holiday: EASTER, startColumn: 0, columnCount: 1 }] });

  expect(positionRowLabels(row, true).names).toMatchObject([{ columnCount: 7, isAbovePill: true }]);
});

test('a pill leaves out the dates of a neighboring month', () => {
  const holidaySpans = [{ holiday: EASTER, startColumn: 0, columnCount: 5 }];

  const { pills } = positionRowLabels(createRow({ holidaySpans, neighborCount: 3 }), true);

  expect(pills).toEqual([{ holiday: EASTER, startColumn: 3, columnCount: 2 }]);
});

test('a row without hasHolidayPills has no pill', () => {
  const row = createRow({ holidaySpans: [{ holiday: EASTER, startColumn: 0, columnCount: 7 }] });

  expect(positionRowLabels(row, false).pills).toEqual([]);
});
