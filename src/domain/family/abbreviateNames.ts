import type { ParentSlot } from './parentSlot';

type NamesBySlot = Record<ParentSlot, string>;

/** One code point with the marks, modifiers and joined code points that are drawn with it. */
const CHARACTER_PATTERN = /\p{RI}\p{RI}|.(?:\p{M}|\p{Emoji_Modifier}|\u200D.)*/gsu;

function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

/** `name` whole, else its first word, else its start with an ellipsis. */
export function truncateName(name: string, maxLength: number): string {
  const characters = splitCharacters(name);
  if (characters.length <= maxLength) return name;
  const firstWord = splitCharacters(name.split(' ')[0] ?? '');
  if (firstWord.length <= maxLength) return firstWord.join('');
  return `${characters.slice(0, maxLength - 1).join('')}…`;
}

function findFirstDifference(name: string, otherName: string): string {
  const otherCharacters = splitCharacters(otherName.toLowerCase());
  const isDifferent = (character: string, index: number): boolean =>
    character !== ' ' && character.toLowerCase() !== otherCharacters[index];
  return splitCharacters(name).find(isDifferent) ?? '';
}

/** `labels`, or where they are equal, labels that end in the first character that differs. */
function disambiguateLabels(
  names: NamesBySlot,
  labels: NamesBySlot,
  createLabel: (name: string, suffix: string) => string,
): NamesBySlot {
  if (labels.A.toLowerCase() !== labels.B.toLowerCase()) return labels;
  const suffixA = findFirstDifference(names.A, names.B);
  const suffixB = findFirstDifference(names.B, names.A);
  if (suffixA === suffixB) return { A: createLabel(names.A, '1'), B: createLabel(names.B, '2') };
  return { A: createLabel(names.A, suffixA), B: createLabel(names.B, suffixB) };
}

/** Distinct labels of at most `maxLength` characters. `maxLength` is 3 or more. */
export function abbreviateNames(names: NamesBySlot, maxLength: number): NamesBySlot {
  const labels = { A: truncateName(names.A, maxLength), B: truncateName(names.B, maxLength) };
  return disambiguateLabels(names, labels, (name, suffix) => {
    const prefix = splitCharacters(name).slice(0, maxLength - 2);
    return suffix ? `${prefix.join('').trim()}…${suffix}` : truncateName(name, maxLength);
  });
}

export function getInitial(name: string): string {
  return splitCharacters(name.trim())[0]?.toUpperCase() ?? '';
}

/** Distinct labels of one or two characters, for avatars and small cells. */
export function getInitials(names: NamesBySlot): NamesBySlot {
  const labels = { A: getInitial(names.A), B: getInitial(names.B) };
  return disambiguateLabels(names, labels, (name, suffix) => getInitial(name) + suffix);
}
