import escapeHtml from 'escape-html';

/** Markup in which all text is escaped. The class is not exported, so only `renderHtml` creates it. */
class EscapedMarkup {
  private readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }

  toString(): string {
    return this.markup;
  }
}

export type Html = EscapedMarkup;

/** `false` and `null` render nothing. */
export type HtmlContent = Html | string | number | false | null | HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content === false || content === null) return '';
  if (content instanceof EscapedMarkup) return content.toString();
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return escapeHtml(String(content));
}

/** A template tag that escapes every interpolated string. All PDF markup is built with it. */
export function renderHtml(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  const parts = literals.map((literal, index) => literal + serializeContent(values[index] ?? null));
  return new EscapedMarkup(parts.join(''));
}
