import { createExcerpt, markMatches } from './createExcerpt';

function getExcerptText(text: string, searchWords: string[]) {
  return createExcerpt(text, searchWords)
    .map((word) => word.text)
    .join(' ');
}

describe('markMatches', () => {
  test('marks the words that contain a search word, ignoring case and accents', () => {
    expect(markMatches('To Café, then', ['cafe'])).toEqual([
      { text: 'To', isMatch: false },
      { text: 'Café,', isMatch: true },
      { text: 'then', isMatch: false },
    ]);
  });

  test('marks a word that contains only one of the search words', () => {
    expect(markMatches('fever', ['fever', 'cough'])).toEqual([{ text: 'fever', isMatch: true }]);
  });

  test('marks nothing without search words', () => {
    expect(markMatches('fever', [])).toEqual([{ text: 'fever', isMatch: false }]);
  });
});

describe('createExcerpt', () => {
  test('joins the lines of a short text', () => {
    expect(getExcerptText('Pack:\n\nboots\nhat', [])).toBe('Pack: boots hat');
  });

  test('starts three words before the first match', () => {
    expect(getExcerptText('a b c d e fever f fever', ['fever'])).toBe('… c d e fever f fever');
  });

  test('starts at the first word when nothing matches', () => {
    expect(getExcerptText('a b c d e', ['fever'])).toBe('a b c d e');
  });

  test('ends after 40 words', () => {
    expect(getExcerptText('a '.repeat(41), [])).toBe(`${'a '.repeat(40)}…`);
  });

  test('has no ellipsis after exactly 40 words', () => {
    expect(createExcerpt('a '.repeat(40), [])).toHaveLength(40);
  });

  test('replaces even one skipped word with an unmarked ellipsis', () => {
    expect(createExcerpt('a b c d fever', ['fever'])[0]).toEqual({ text: '…', isMatch: false });
  });

  test('is empty for empty text', () => {
    expect(createExcerpt('', [])).toEqual([]);
  });
});
