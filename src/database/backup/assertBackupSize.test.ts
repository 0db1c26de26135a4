import { assertBackupSize } from './assertBackupSize';

test('accepts exactly 50 MB', () => {
  expect(() => assertBackupSize(52_428_800)).not.toThrow();
});

test('refuses one byte more than 50 MB', () => {
  expect(() => assertBackupSize(52_428_801)).toThrow('byteCount 52428801 is above the limit');
});
