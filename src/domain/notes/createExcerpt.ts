import { foldSearchText } from './foldSearchText';

const CONTEXT_WORD_COUNT = 3;
/** More than the three lines of a list row can show. */
const MAX_WORD_COUNT = 40;

export type MarkedWord = { text: string; isMatch: boolean };

/** Splits `text` at whitespace and marks each word that contains one of the folded `searchWords`. */
export function markMatches(text: string, searchWords: string[]): MarkedWord[] {
  const words = text.match(/\S+/g) ?? [];
  if (searchWords.length === 0) return words.map((word) => ({ text: word, isMatch: false }));
  return words.map((word) => {
    const foldedWord = foldSearchText(word);
    return {
      text: word,
      isMatch: searchWords.some((searchWord) => foldedWord.includes(searchWord)),
    };
  });
}

/** The start of `text`, or the part around its first match, so that a result shows why it was found. */
export function createExcerpt(text: string, searchWords: string[]): MarkedWord[] {
  const words = markMatches(text, searchWords);
  const startIndex = Math.max(0, words.findIndex((word) => word.isMatch) - CONTEXT_WORD_COUNT);
  const endIndex = startIndex + MAX_WORD_COUNT;
  const ellipsis = { text: '…', isMatch: false };
  return [
    ...(startIndex > 0 ? [ellipsis] : []),
    ...words.slice(startIndex, endIndex),
    ...(endIndex < words.length ? [ellipsis] : []),
  ];
}
