import { createFileName } from './createFileName';

function createName(childName: string, bounds: [string, string] = ['2027', '2027']) {
  return createFileName({ title: 'Samværskalender', childName, bounds, fileType: 'pdf' });
}

test('names the first and the last month', () => {
  expect(createName('Emma', ['2027-03', '2027-05'])).toBe(
    'Samværskalender Emma 2027-03 - 2027-05.pdf',
  );
});

test.each([
  ['Åse-Marie', 'Samværskalender Åse-Marie 2027.pdf'],
  ['美咲', 'Samværskalender 美咲 2027.pdf'],
  ['../../Emma', 'Samværskalender Emma 2027.pdf'],
  ['=Emma, Lea; A/B\\C', 'Samværskalender Emma Lea A B C 2027.pdf'],
  ['Emma\r\nLea', 'Samværskalender Emma Lea 2027.pdf'],
  ['"Em"?*:|<>#%20', 'Samværskalender Em 20 2027.pdf'],
  ['Emma\u202Egpj', 'Samværskalender Emma gpj 2027.pdf'],
  ['🦄', 'Samværskalender 2027.pdf'],
])('turns the name %j into a safe file name', (childName, expectedFileName) => {
  expect(createName(childName)).toBe(expectedFileName);
});

test('stays within 255 bytes for a name of 40 four-byte letters', () => {
  const fileName = createName('𠮷'.repeat(40), ['2027-01-01', '2031-12-31']);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
