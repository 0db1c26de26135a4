/** Reads the HTML that is handed to the print service, without a browser. */

function listTexts(html: string): string[] {
  return html
    .split(/<[^>]*>/)
    .map((text) => text.trim())
    .filter(Boolean);
}

export function listPages(html: string): string[] {
  return html.split('<section class="page">').slice(1);
}

/** The text of the body, still escaped, with one space between elements. */
export function getPrintedText(html: string): string {
  return listTexts(listPages(html).join('')).join(' ');
}

export function listPageHeadings(html: string): string[] {
  return Array.from(html.matchAll(/<h1>(.*?)<\/h1>/g), ([, heading = '']) => heading);
}

/** The texts of the cells of each table row, header rows included. */
export function listTableRows(html: string): string[][] {
  return Array.from(html.matchAll(/<tr[^>]*>(.*?)<\/tr>/gs), ([, row = '']) => listTexts(row));
}

/** The background color of `date` on the first month page that shows it. */
export function getDayColor(html: string, date: string): string | undefined {
  const className = new RegExp(`class="day (parent-\\w+)[^"]*" data-date="${date}"`).exec(
    html,
  )?.[1];
  return new RegExp(`\\.${className} \\{ background: (#\\w+);`).exec(html)?.[1];
}
