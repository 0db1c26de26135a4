import { containsDate, countDates, intersectRanges } from '../../domain/dates/dateRange';
import { getMonthRange } from '../../domain/dates/months';
import { getTimestampDate } from '../../domain/dates/timestamp';
import type { DateRange, Timestamp, YearMonth } from '../../domain/dates/types';
import { PARENT_SLOTS } from '../../domain/family/parentSlot';
import type { Note } from '../../domain/family/types';
import type { StoredDeviation } from '../../domain/schedule/storedTypes';
import type { ResolvedDay } from '../../domain/schedule/types';
import { countNights, type NightCounts } from '../../domain/totals/countNights';
import { countNightsByMonth } from '../../domain/totals/countNightsByMonth';
import type { DeviationSummary } from '../../domain/totals/summarizeDeviations';
import type { Localization } from '../../i18n/createLocalization';
import { getParentNames } from '../getParentNames';
import { createDeviationCells } from '../pdf/createDeviationCells';
import { createTable, type TableCell, type TableColumn } from '../pdf/createTable';
import type { Section } from '../pdf/paginateSections';
import { sortByDate } from '../sortByDate';
import type { DocumentSource } from '../types';

/** The summary above the tables has the complete names. */
const MAX_LABEL_NAME_LENGTH = 19;
const MAX_CELL_NAME_LENGTH = 10;

function createCountCells(label: string, { planned, effective }: NightCounts): TableCell[] {
  const counts = PARENT_SLOTS.flatMap((slot) => [planned[slot], effective[slot]]);
  return [label, ...counts].map((value) => ({ text: String(value) }));
}

/** The dates, when `range` has only part of `month`. An asterisk marks nights still to come. */
function formatMonthLabel(month: YearMonth, range: DateRange, source: DocumentSource): string {
  const { formatMonth, formatDateRange } = source.localization;
  const monthRange = getMonthRange(month);
  const countedRange = intersectRanges(monthRange, range) ?? monthRange;
  const isWholeMonth = countDates(countedRange) === countDates(monthRange);
  const label = isWholeMonth ? formatMonth(month) : formatDateRange(countedRange, 'dateShort');
  return countedRange.endDate > getTimestampDate(source.createdAt) ? `${label} *` : label;
}

/** `days` are the resolved dates of `range`. */
export function createMonthTable(
  range: DateRange,
  days: ResolvedDay[],
  source: DocumentSource,
): Section {
  const { parents, localization } = source;
  const { t } = localization;
  const names = getParentNames(parents, MAX_LABEL_NAME_LENGTH);
  const countColumns = PARENT_SLOTS.flatMap((slot) => [
    t('documents.report.plannedWith', { name: names[slot] }),
    t('documents.report.actualWith', { name: names[slot] }),
  ]).map((label) => ({ label, widthPercent: 20, isNumeric: true }));

  const monthRows = countNightsByMonth(days).map((counts) => ({
    cells: createCountCells(formatMonthLabel(counts.month, range, source), counts),
  }));
  const totalRow = {
    cells: createCountCells(t('documents.report.total'), countNights(days)),
    isTotal: true,
  };
  return createTable(
    {
      title: t('documents.report.nightsByMonth'),
      columns: [{ label: t('documents.report.month'), widthPercent: 20 }, ...countColumns],
      rows: [...monthRows, totalRow],
    },
    localization,
  );
}

function listHistoryColumns({ t }: Localization): TableColumn[] {
  return [
    { label: t('documents.report.entered'), widthPercent: 21 },
    { label: t('documents.report.lastEdited'), widthPercent: 21 },
  ];
}

function createHistoryCells(
  { createdAt, updatedAt }: { createdAt: Timestamp; updatedAt: Timestamp },
  { formatTimestampParts }: Localization,
): TableCell[] {
  function formatTimestamp(timestamp: Timestamp): string {
    const { date, time } = formatTimestampParts(timestamp, 'dateShort');
    return `${date}, ${time}`;
  }

  return [
    { text: formatTimestamp(createdAt) },
    { text: updatedAt === createdAt ? '–' : formatTimestamp(updatedAt) },
  ];
}

export function createDeviationTable(
  summaries: DeviationSummary<StoredDeviation>[],
  includeComments: boolean,
  source: DocumentSource,
): Section {
  const { localization } = source;
  const { t, formatDateRange } = localization;
  const rows = sortByDate(summaries, (summary) => summary.deviation.startDate).map((summary) => {
    const { deviation } = summary;
    return {
      cells: [
        { text: formatDateRange(deviation, 'dateShort') },
        ...createDeviationCells(summary, source, MAX_CELL_NAME_LENGTH),
        { text: deviation.reason ? t(`common.reasons.${deviation.reason}`) : '–' },
        ...createHistoryCells(deviation, localization),
      ],
      detail: includeComments ? deviation.comment : '',
    };
  });
  const columns = [
    { label: t('documents.deviations.dates'), widthPercent: 16 },
    { label: t('documents.deviations.planned'), widthPercent: 13 },
    { label: t('documents.deviations.actual'), widthPercent: 13 },
    { label: t('documents.deviations.days'), widthPercent: 7 },
    { label: t('documents.report.reason'), widthPercent: 9 },
    ...listHistoryColumns(localization),
  ];
  return createTable({ title: t('documents.deviations.title'), columns, rows }, localization);
}

/** Prints only the `notes` that belong to the exported child and are dated in `range`. */
export function createNoteTable(
  notes: Note[],
  range: DateRange,
  { child, localization }: DocumentSource,
): Section {
  const { t, formatDate } = localization;
  const printedNotes = notes.filter(
    (note) => note.childId === child.id && containsDate(range, note.date),
  );
  const rows = sortByDate(printedNotes, (note) => note.date).map((note) => ({
    cells: [
      { text: formatDate(note.date, 'dateShort') },
      { text: note.title },
      ...createHistoryCells(note, localization),
    ],
    detail: note.body,
  }));
  const columns = [
    { label: t('documents.report.date'), widthPercent: 16 },
    { label: t('documents.report.noteTitle'), widthPercent: 42 },
    ...listHistoryColumns(localization),
  ];
  return createTable({ title: t('documents.report.notes'), columns, rows }, localization);
}
