const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Lowercases `text` and removes its accents. Stored in `notes.search_text`. */
export function foldSearchText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_ACCENTS, '');
}
