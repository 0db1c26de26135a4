import { inflateSync } from 'node:zlib';

// These functions depend on how Chromium writes a PDF: plain page objects and deflated streams.

const STREAM_PATTERN = /\/FlateDecode[^>]*>> stream\n(.*?)\nendstream/gs;
const FILL_COLOR_PATTERN = /([\d.]+) ([\d.]+) ([\d.]+) rg\b/g;

export function countPdfPages(pdf: Buffer): number {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}

function toHexColor(channels: string[]): string {
  const bytes = channels.map((channel) => Math.round(Number(channel) * 255));
  return `#${Buffer.from(bytes).toString('hex').toUpperCase()}`;
}

/** The distinct `#RRGGBB` fill colors of each page. */
export function listPdfFillColors(pdf: Buffer): string[][] {
  return Array.from(pdf.toString('latin1').matchAll(STREAM_PATTERN))
    .map(([, stream = '']) => inflateSync(Buffer.from(stream, 'latin1')).toString('latin1'))
    .map((content) =>
      Array.from(content.matchAll(FILL_COLOR_PATTERN), (match) => toHexColor(match.slice(1))),
    )
    .filter((colors) => colors.length > 0)
    .map((colors) => [...new Set(colors)]);
}
