const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const CURLY_APOSTROPHES = /[‘’]/g;
const CURLY_QUOTES = /[“”«»]/g;

/**
 * Lowercases `text`, removes its accents and straightens the quotes that iOS curls while typing.
 * The result is stored in `notes.search_text`, so a change here needs a migration.
 */
export function foldSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .replace(CURLY_QUOTES, '"');
}

export function listSearchWords(searchText: string): string[] {
  return foldSearchText(searchText).match(/\S+/g) ?? [];
}
