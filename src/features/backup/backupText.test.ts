import { createFamilyData } from '../../../test/support/createFamilyData';
import { createTestLocalization } from '../../../test/support/createTestLocalization';
import { parseBackup } from '../../database/backup/parseBackup';
import { serializeBackup } from '../../database/backup/serializeBackup';
import { describeReadError } from './backupText';

const localization = createTestLocalization('en-GB');
const backupText = serializeBackup({
  createdAt: '2027-02-01T20:15:00+01:00',
  data: createFamilyData(),
});

function getRefusalMessage(text: string) {
  try {
    parseBackup(text);
  } catch (error) {
    return describeReadError(localization, error);
  }
  return null;
}

test.each([
  ['an empty file', '', /^This file is empty/],
  ['another kind of file', 'Date,Parent', /^This file is not a backup from this app/],
  ['a truncated backup', backupText.slice(0, 900), /^This backup is incomplete or damaged/],
  ['a newer backup', backupText.replace('"version":1', '"version":2'), /Update the app/],
])('%s has its own message', (_, text, expectedMessage) => {
  expect(getRefusalMessage(text)).toMatch(expectedMessage);
});

test('the message for a broken rule names the record and the rule', () => {
  expect(getRefusalMessage(backupText.replace('"2027-01-07"', '"2027-01-04"'))).toBe(
    'This backup is damaged. Choose another one.\nThe problem is in deviation 1 (5 Jan 2027). The end date is before the start date.',
  );
});

test('a file that cannot be read as text has its own message', () => {
  expect(describeReadError(localization, new Error('invalid encoding'))).toMatch(
    /^Couldn’t read this file as a backup/,
  );
});
