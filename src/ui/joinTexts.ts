/** Each function here leaves out an empty or absent text. */
type OptionalText = string | null | undefined | false;

/** What a screen reader says for a control: its texts in reading order. */
export function joinLabels(...texts: OptionalText[]): string {
  return texts.filter(Boolean).join(', ');
}

/** "Week 8 · 22–28 Feb". */
export function joinDetails(...texts: OptionalText[]): string {
  return texts.filter(Boolean).join(' · ');
}

export function joinSentences(...texts: OptionalText[]): string {
  return texts.filter(Boolean).join(' ');
}
