/** A line break, or a word with the spaces after it. */
const TOKEN_PATTERN = /\n|[^ \n]+ *| +/g;

/** Upper estimates in em for the system sans-serif fonts. */
const CHARACTER_GROUPS: [string, number][] = [
  [" \u00a0\u202f.,:;'’!ijl", 0.3],
  ['frtI()-/', 0.4],
  ['0123456789abcdeghknopqsuvxyzåäöøéü–', 0.6],
  ['ABCDEFGHJKLNOPQRSTUVXYZÅÄÖØ', 0.76],
];
const CHARACTER_WIDTHS = new Map(
  CHARACTER_GROUPS.flatMap(([characters, width]) =>
    Array.from(characters, (character) => [character, width] as const),
  ),
);

/** Other alphabets and punctuation end at U+2026; symbols, CJK and emoji follow. */
function estimateCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS.get(character) ?? (character <= '\u2026' ? 1 : 1.4);
}

/** In the unit of `fontSize`. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += estimateCharacterWidth(character);
  return width * fontSize;
}

/**
 * The lines that `text` needs at most in a box of `maxWidth`; joined, they equal `text`. A builder
 * cannot measure text, so page breaks depend on this estimate. The web view does the real wrapping.
 */
export function splitLines(text: string, maxWidth: number, fontSize: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function endLine(): void {
    lines.push(line);
    line = '';
    lineWidth = 0;
  }

  function appendText(part: string, width: number): void {
    if (line !== '' && lineWidth + width > maxWidth) endLine();
    line += part;
    lineWidth += width;
  }

  function appendWord(word: string): void {
    const width = estimateTextWidth(word, fontSize);
    if (width <= maxWidth) return appendText(word, width);
    if (line !== '') endLine();
    for (const character of word) appendText(character, estimateTextWidth(character, fontSize));
  }

  for (const token of text.match(TOKEN_PATTERN) ?? []) {
    if (token === '\n') {
      line += token;
      endLine();
    } else {
      appendWord(token);
    }
  }
  if (line !== '') endLine();
  return lines;
}
