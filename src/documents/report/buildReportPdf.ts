import { getTimestampDate } from '../../domain/dates/timestamp';
import type { DateRange } from '../../domain/dates/types';
import type { Note } from '../../domain/family/types';
import { resolveDays } from '../../domain/schedule/resolveDays';
import { summarizeDeviations } from '../../domain/totals/summarizeDeviations';
import { createPdfFile } from '../pdf/createPdfFile';
import { TABLE_STYLES } from '../pdf/createTable';
import { getBodyHeight, getPaperSize } from '../pdf/pageMetrics';
import { createSection, paginateSections } from '../pdf/paginateSections';
import type { DocumentSource, PdfFile } from '../types';
import { createParagraph } from './createParagraph';
import { createReportSummary, SUMMARY_STYLES } from './createReportSummary';
import { createDeviationTable, createMonthTable, createNoteTable } from './reportTables';

export type ReportPdfOptions = {
  range: DateRange;
  includeComments: boolean;
  /** Empty unless the user chose to include notes. */
  notes: Note[];
};

export function buildReportPdf(
  source: DocumentSource,
  { range, includeComments, notes }: ReportPdfOptions,
): PdfFile {
  const { t, regionCode, formatDate, formatDateRange } = source.localization;
  const days = resolveDays(source.plan, source.deviations, range);
  const summaries = summarizeDeviations(source.deviations, days);
  const deviationRemark =
    summaries.length > 0
      ? t('documents.report.deviationRemark')
      : t('documents.report.noDeviations');
  const today = getTimestampDate(source.createdAt);
  const hasFutureNights = range.endDate > today;
  const futureRemark = t('documents.report.futureRemark', { date: formatDate(today, 'date') });

  const sections = [
    createReportSummary(days, source),
    createMonthTable(range, days, source),
    createSection(hasFutureNights ? [createParagraph(futureRemark, 'remark')] : []),
    createDeviationTable(summaries, includeComments, source),
    createSection([createParagraph(deviationRemark, 'remark')]),
    createNoteTable(notes, range, source),
  ];
  const heading = formatDateRange(range, 'dateShort');
  const bodies = paginateSections(sections, getBodyHeight(getPaperSize(regionCode)));

  return createPdfFile(source, {
    title: t('documents.titles.report'),
    bounds: [range.startDate, range.endDate],
    badge: hasFutureNights ? t('documents.report.futureBadge') : null,
    styles: [SUMMARY_STYLES, TABLE_STYLES],
    pages: bodies.map((body) => ({ heading, body })),
  });
}
