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

test('a holiday that ends with the neighboring month has no pill', () => {
  const holidaySpans = [{ holiday: EASTER, startColumn: 0, columnCount: 3 }];

  expect(positionRowLabels(createRow({ holidaySpans, neighborCount: 3 }), true).pills).toEqual([]);
});

test('a band without a parent has no name', () => {
  const row = { ...createRow({}), bands: [{ parent: null, startColumn: 0, columnCount: 7 }] };

  expect(positionRowLabels(row, true).names).toEqual([]);
});

test.each([
  ['ignores a pill that ends before it', { startColumn: 0, columnCount: 3 }, 4],
  ['fits in the one column before a pill', { startColumn: 4, columnCount: 2 }, 1],
])('a name from column 3 %s', (_, span, expectedColumnCount) => {
  const row = {
    ...createRow({ holidaySpans: [{ holiday: EASTER, ...span }] }),
    bands: [{ parent: 'A', startColumn: 3, columnCount: 4 }],
  };

  expect(positionRowLabels(row, true).names).toMatchObject([
    { columnCount: expectedColumnCount, isAbovePill: false },
  ]);
});
