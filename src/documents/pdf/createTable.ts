import type { ParentSlot } from '../../domain/family/parentSlot';
import type { Localization } from '../../i18n/createLocalization';
import { LIGHT_COLORS } from '../../ui/colors';
import { MIN_CONTENT_WIDTH } from './pageMetrics';
import type { Block, Section } from './paginateSections';
import { renderHtml, type Html } from './renderHtml';
import { splitLines } from './splitLines';

export type TableColumn = { label: string; widthPercent: number; isNumeric?: boolean };
/** `parent` puts that parent's color before `text`. */
export type TableCell = { text: string; parent?: ParentSlot | null };
/** `detail` is free text of any length, printed at full width under the cells. */
export type TableRow = { cells: TableCell[]; detail?: string; isTotal?: boolean };
export type Table = { title: string; columns: TableColumn[]; rows: TableRow[] };

const FONT_SIZE = 11;
const LINE_HEIGHT = 15;
const ROW_PADDING = 4;
const BORDER_WIDTH = 1;
const CELL_PADDING = 10;
const SWATCH_INDENT = 14;
const TITLE_HEIGHT = 42;
/** A `detail` is split after this many lines, so that each block fits an empty page. */
const MAX_DETAIL_LINES = 40;

export const TABLE_STYLES = renderHtml`
h2 { height: ${TITLE_HEIGHT}px; padding-top: 20px; font-size: 14px; line-height: 18px; }
table { width: 100%; table-layout: fixed; border-spacing: 0; font-size: ${FONT_SIZE}px; line-height: ${LINE_HEIGHT}px; }
th, td { padding: ${ROW_PADDING}px ${CELL_PADDING}px ${ROW_PADDING}px 0; text-align: left; vertical-align: top; }
th { color: ${LIGHT_COLORS.textMuted}; font-weight: 600; vertical-align: bottom; white-space: pre-line; }
td { border-top: ${BORDER_WIDTH}px solid ${LIGHT_COLORS.border}; }
tbody tr:first-child td, .total td { border-top-color: ${LIGHT_COLORS.text}; }
.total td { font-weight: 700; }
.numeric { text-align: right; }
.detail { padding-top: 0; border-top: 0; color: ${LIGHT_COLORS.textMuted}; white-space: pre-wrap; tab-size: 3; }
.parent-cell { position: relative; display: block; padding-left: ${SWATCH_INDENT}px; }
.parent-cell i { position: absolute; left: 0; top: 3px; width: 9px; height: 9px; border-radius: 3px; }
`;

function measureRow(columns: TableColumn[], cells: TableCell[]): number {
  const lineCounts = cells.map(({ text, parent }, index) => {
    const columnWidth = (MIN_CONTENT_WIDTH * (columns[index]?.widthPercent ?? 0)) / 100;
    const textWidth = columnWidth - CELL_PADDING - (parent ? SWATCH_INDENT : 0);
    return splitLines(text, textWidth, FONT_SIZE).length;
  });
  return Math.max(1, ...lineCounts) * LINE_HEIGHT + 2 * ROW_PADDING + BORDER_WIDTH;
}

function getCellClass(column: TableColumn | undefined): string {
  return column?.isNumeric ? 'numeric' : '';
}

function renderCell({ text, parent }: TableCell, column: TableColumn | undefined): Html {
  const content = parent
    ? renderHtml`<span class="parent-cell"><i class="parent-${parent}"></i>${text}</span>`
    : text;
  return renderHtml`<td class="${getCellClass(column)}">${content}</td>`;
}

function createDetailBlocks(detail: string, columnCount: number): Block[] {
  const lines = splitLines(detail, MIN_CONTENT_WIDTH - CELL_PADDING, FONT_SIZE);
  return Array.from({ length: Math.ceil(lines.length / MAX_DETAIL_LINES) }, (_, index) => {
    const blockLines = lines.slice(index * MAX_DETAIL_LINES, (index + 1) * MAX_DETAIL_LINES);
    return {
      html: renderHtml`<tr><td class="detail" colspan="${columnCount}">${blockLines}</td></tr>`,
      height: blockLines.length * LINE_HEIGHT + ROW_PADDING + BORDER_WIDTH,
    };
  });
}

/** The first block holds the cells and the start of the detail, so a page never separates them. */
function createRowBlocks({ cells, detail, isTotal }: TableRow, columns: TableColumn[]): Block[] {
  const [firstDetail, ...otherDetails] = createDetailBlocks(detail ?? '', columns.length);
  const renderedCells = cells.map((cell, index) => renderCell(cell, columns[index]));
  const firstBlock = {
    html: renderHtml`<tr class="${isTotal ? 'total' : ''}">${renderedCells}</tr>${firstDetail?.html ?? null}`,
    height: measureRow(columns, cells) + (firstDetail?.height ?? 0),
  };
  return [firstBlock, ...otherDetails];
}

/** A table that continues over pages with its title and column labels. Without rows it is omitted. */
export function createTable({ title, columns, rows }: Table, { t }: Localization): Section {
  const labelCells = columns.map((column) => ({ text: column.label }));
  const labels = columns.map(
    (column) =>
      renderHtml`<th class="${getCellClass(column)}" style="width: ${column.widthPercent}%">${column.label}</th>`,
  );
  return {
    headerHeight: TITLE_HEIGHT + measureRow(columns, labelCells),
    blocks: rows.flatMap((row) => createRowBlocks(row, columns)),
    render: (blocks, isContinued) => renderHtml`
      <h2>${isContinued ? t('documents.continued', { title }) : title}</h2>
      <table><thead><tr>${labels}</tr></thead><tbody>${blocks}</tbody></table>`,
  };
}
