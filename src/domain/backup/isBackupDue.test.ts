import { isBackupDue } from './isBackupDue';

const children = [{ createdAt: '2026-09-01T09:00:00+02:00' }];
const lastBackupAt = '2027-01-01T23:30:00+01:00';

test.each([
  ['2027-03-01', false],
  ['2027-03-02', true],
])('with changes since a backup on 1 January, %s gives %s', (today, expected) => {
  expect(isBackupDue({ lastBackupAt, hasChanges: true }, children, today)).toBe(expected);
});

test('a backup is never due without changes', () => {
  expect(isBackupDue({ lastBackupAt, hasChanges: false }, children, '2030-01-01')).toBe(false);
});

test.each([
  ['2026-10-30', false],
  ['2026-10-31', true],
])('with no backup since setup on 1 September, %s gives %s', (today, expected) => {
  expect(isBackupDue({ lastBackupAt: null, hasChanges: true }, children, today)).toBe(expected);
});

test('a first backup is not due without children', () => {
  expect(isBackupDue({ lastBackupAt: null, hasChanges: true }, [], '2030-01-01')).toBe(false);
});
