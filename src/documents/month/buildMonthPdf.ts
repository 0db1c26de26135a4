import { buildMonthLayout, type MonthRow } from '../../domain/calendar/buildMonthLayout';
import { getMonthRange, listMonths } from '../../domain/dates/months';
import type { YearMonth } from '../../domain/dates/types';
import { resolveDays } from '../../domain/schedule/resolveDays';
import type { DayResolver, ResolvedDay } from '../../domain/schedule/types';
import { countNights } from '../../domain/totals/countNights';
import { summarizeDeviations } from '../../domain/totals/summarizeDeviations';
import { createDeviationCells } from '../pdf/createDeviationCells';
import { createLegend, DEVIATION_DOT, LEGEND_STYLES, type LegendMark } from '../pdf/createLegend';
import { createPdfFile, type Page } from '../pdf/createPdfFile';
import { createTable, TABLE_STYLES } from '../pdf/createTable';
import { getBodyHeight, getPaperSize } from '../pdf/pageMetrics';
import { createSection, paginateSections, sumHeights, type Section } from '../pdf/paginateSections';
import { renderHtml } from '../pdf/renderHtml';
import { sortByDate } from '../sortByDate';
import type { DocumentSource, PdfFile } from '../types';
import { createMonthGrid } from './createMonthGrid';
import { MONTH_GRID_STYLES } from './monthGridStyles';

export type MonthPdfOptions = {
  startMonth: YearMonth;
  endMonth: YearMonth;
  includeDeviations: boolean;
  /** Has no effect without `includeDeviations`. */
  includeComments: boolean;
  includeLegend: boolean;
};

const VISIT_SYMBOL = renderHtml`<i class="visit-symbol"></i>`;

function listLegendMarks(rows: MonthRow[], { localization: { t } }: DocumentSource): LegendMark[] {
  const days = rows.flatMap((row) => row.cells.map((cell) => cell.day));
  const marks: LegendMark[] = [];
  if (days.some((day) => day.isDeviation)) {
    marks.push({ symbol: DEVIATION_DOT, label: t('documents.legend.deviation') });
  }
  if (days.some((day) => day.visits.length > 0)) {
    marks.push({ symbol: VISIT_SYMBOL, label: t('documents.legend.visit') });
  }
  return marks;
}

function createDeviationTable(
  days: ResolvedDay[],
  includeComments: boolean,
  source: DocumentSource,
): Section {
  const { t, formatDateRange } = source.localization;
  const summaries = summarizeDeviations(source.deviations, days).filter(
    (summary) => summary.countedDayCount > 0,
  );
  const rows = sortByDate(summaries, (summary) => summary.deviation.startDate).map((summary) => ({
    cells: [
      { text: formatDateRange(summary.clippedRange, 'dayMonth') },
      ...createDeviationCells(summary, source),
    ],
    detail: includeComments ? summary.deviation.comment : '',
  }));
  const columns = [
    { label: t('documents.deviations.dates'), widthPercent: 22 },
    { label: t('documents.deviations.planned'), widthPercent: 34 },
    { label: t('documents.deviations.actual'), widthPercent: 34 },
    { label: t('documents.deviations.days'), widthPercent: 10, isNumeric: true },
  ];
  return createTable(
    { title: t('documents.deviations.title'), columns, rows },
    source.localization,
  );
}

function createMonthPages(
  month: YearMonth,
  options: MonthPdfOptions,
  source: DocumentSource,
): Page[] {
  const { firstWeekday, regionCode, formatMonth } = source.localization;
  const resolveRange: DayResolver = (range) => resolveDays(source.plan, source.deviations, range);
  const days = resolveRange(getMonthRange(month));
  const { rows } = buildMonthLayout(month, firstWeekday, resolveRange);
  const bodyHeight = getBodyHeight(getPaperSize(regionCode));

  const legend = options.includeLegend
    ? [createLegend(source, countNights(days).effective, listLegendMarks(rows, source))]
    : [];
  const table = createDeviationTable(days, options.includeComments, source);
  const tableHeight = table.blocks.length > 0 ? table.headerHeight + sumHeights(table.blocks) : 0;
  const grid = createMonthGrid(rows, bodyHeight - sumHeights(legend) - tableHeight, source);

  const bodies = paginateSections([createSection([...grid, ...legend]), table], bodyHeight);
  return bodies.map((body) => ({ heading: formatMonth(month), body }));
}

/** One page for each month, and more only where the month's deviation table needs them. */
export function buildMonthPdf(source: DocumentSource, options: MonthPdfOptions): PdfFile {
  const { t } = source.localization;
  const { startMonth, endMonth, includeDeviations } = options;
  const printedSource = includeDeviations ? source : { ...source, deviations: [] };
  return createPdfFile(source, {
    title: t('documents.titles.calendar'),
    bounds: [startMonth, endMonth],
    badge: includeDeviations ? null : t('documents.planOnly'),
    styles: [MONTH_GRID_STYLES, LEGEND_STYLES, TABLE_STYLES],
    pages: listMonths(startMonth, endMonth).flatMap((month) =>
      createMonthPages(month, options, printedSource),
    ),
  });
}
