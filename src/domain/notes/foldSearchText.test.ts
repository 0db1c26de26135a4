import { foldSearchText, listSearchWords } from './foldSearchText';

describe('foldSearchText', () => {
  test.each([
    ['Øre', 'øre'],
    ['LÆRER', 'lærer'],
    ['Café', 'cafe'],
    ['Cafe\u0301', 'cafe'],
    ['Müller', 'muller'],
    ['Parents’ “evening”', 'parents\' "evening"'],
    ['🦄', '🦄'],
  ])('folds %s to %s', (text, expectedText) => {
    expect(foldSearchText(text)).toBe(expectedText);
  });
});

describe('listSearchWords', () => {
  test('splits at any whitespace', () => {
    expect(listSearchWords(' Vondt  i\nØret ')).toEqual(['vondt', 'i', 'øret']);
  });

  test('returns no word for blank text', () => {
    expect(listSearchWords('  ')).toEqual([]);
  });
});
