import * as fc from 'fast-check';
import { splitLines } from './splitLines';

test.each([
  ['at a space', 'aaa aaa aaa', ['aaa aaa ', 'aaa']],
  ['at each line break', 'a\n\na', ['a\n', '\n', 'a']],
  ['inside a word that exceeds a line', 'WWWWWWW', ['WWWWW', 'WW']],
  ['between emoji', '🦄🦄🦄🦄', ['🦄🦄🦄', '🦄']],
])('splits %s', (_, text, expectedLines) => {
  expect(splitLines(text, 50, 10)).toEqual(expectedLines);
});

test('loses no character', async () => {
  const texts = fc.string({ unit: fc.constantFrom('a', 'W', ' ', '\n', '\r', '\t', 'ø', '🦄') });

  await fc.assert(
    fc.property(texts, (text) => splitLines(text, 30, 10).join('') === text),
    { seed: 1 },
  );
});
