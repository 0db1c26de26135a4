import { getTimestampDate } from '../../domain/dates/timestamp';
import { PARENT_SLOTS } from '../../domain/family/parentSlot';
import { blendColors, LIGHT_COLORS } from '../../ui/colors';
import { createFileName } from '../createFileName';
import type { DocumentSource, PdfFile } from '../types';
import {
  FOOTER_HEIGHT,
  getBodyHeight,
  getPaperSize,
  HEADER_HEIGHT,
  PAGE_PADDING,
} from './pageMetrics';
import { renderHtml, type Html } from './renderHtml';

export type Page = { heading: string; body: Html };

type PdfContent = {
  title: string;
  /** The first and last year, month or date, for the file name. */
  bounds: [string, string];
  /** Printed beside the heading of every page. */
  badge: string | null;
  styles: Html[];
  pages: Page[];
};

const FADED_OPACITY = 0.4;

// iOS omits background colors without `print-color-adjust`, and cannot load the app's font.
const PAGE_STYLES = renderHtml`
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: 100%; }
body { color: ${LIGHT_COLORS.text}; font: 12px/16px -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: break-word; }
.page { padding: ${PAGE_PADDING}px ${PAGE_PADDING}px 0; }
.page + .page { break-before: page; }
header { height: ${HEADER_HEIGHT}px; }
header p { font-size: 14px; line-height: 20px; }
.heading { display: flex; align-items: center; justify-content: space-between; }
h1 { font-size: 30px; line-height: 38px; letter-spacing: -0.5px; white-space: nowrap; }
.badge { padding: 4px 12px; border-radius: 12px; background: ${LIGHT_COLORS.surfaceMuted}; font-size: 11px; font-weight: 600; }
footer { display: flex; align-items: flex-end; justify-content: space-between; height: ${FOOTER_HEIGHT}px; font-size: 9px; line-height: 12px; white-space: nowrap; }
.muted { color: ${LIGHT_COLORS.textMuted}; }
.single-line { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
`;

function renderParentStyles({ parents }: DocumentSource): Html[] {
  return PARENT_SLOTS.map((slot) => {
    const { color } = parents[slot];
    const fadedColor = blendColors(color, LIGHT_COLORS.surface, FADED_OPACITY);
    return renderHtml`
.parent-${slot} { background: ${color}; }
.parent-${slot}.faded { background: ${fadedColor}; }`;
  });
}

/** Gives each page its header and footer. A body that is too high continues and is never clipped. */
export function createPdfFile(source: DocumentSource, content: PdfContent): PdfFile {
  const { child, localization, createdAt } = source;
  const { t, formatDate, language, regionCode } = localization;
  const { title, bounds, badge, styles, pages } = content;
  const paperSize = getPaperSize(regionCode);
  const createdText = t('documents.created', {
    date: formatDate(getTimestampDate(createdAt), 'date'),
  });

  const renderedPages = pages.map(
    ({ heading, body }, index) => renderHtml`
<section class="page">
  <header>
    <p class="muted single-line">${child.name} · ${title}</p>
    <div class="heading"><h1>${heading}</h1>${badge !== null && renderHtml`<span class="badge">${badge}</span>`}</div>
  </header>
  <div class="page-body" style="min-height: ${getBodyHeight(paperSize)}px">${body}</div>
  <footer class="muted">
    <span>${t('common.disclaimer')}</span>
    <span>${createdText} · ${t('documents.pageNumber', { page: index + 1, total: pages.length })}</span>
  </footer>
</section>`,
  );

  const html = renderHtml`<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${child.name} · ${title}</title>
<style>${PAGE_STYLES}${styles}${renderParentStyles(source)}</style>
</head>
<body>${renderedPages}</body>
</html>`;

  const fileName = createFileName({ title, childName: child.name, bounds, fileType: 'pdf' });
  return { fileType: 'pdf', fileName, html: html.toString(), paperSize };
}
