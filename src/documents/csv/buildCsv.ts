import { unparse } from 'papaparse';
import { getDisplayedHoliday } from '../../domain/calendar/buildMonthLayout';
import { toEpochDay } from '../../domain/dates/epochDay';
import type { DateRange } from '../../domain/dates/types';
import { getIsoWeek, getWeekday } from '../../domain/dates/weeks';
import type { ParentSlot } from '../../domain/family/parentSlot';
import { resolveDays } from '../../domain/schedule/resolveDays';
import type { ResolvedDay } from '../../domain/schedule/types';
import type { Localization } from '../../i18n/createLocalization';
import { createFileName } from '../createFileName';
import { getParentNames } from '../getParentNames';
import type { DocumentSource, TextFile } from '../types';
import { getCsvDelimiter } from './getCsvDelimiter';

const COLUMNS = [
  'date',
  'weekday',
  'week',
  'planned',
  'actual',
  'deviation',
  'handover',
  'handoverTime',
  'holiday',
  'visits',
] as const;

type CsvRow = Record<(typeof COLUMNS)[number], string | number>;

/** Excel decodes a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** papaparse's own pattern does not match a value that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function createRow(
  day: ResolvedDay,
  names: Record<ParentSlot, string>,
  localization: Localization,
): CsvRow {
  const holiday = getDisplayedHoliday(day);
  return {
    date: day.date,
    weekday: localization.formatWeekday(getWeekday(day.date), 'long'),
    week: getIsoWeek(toEpochDay(day.date)).week,
    planned: day.plannedParent ? names[day.plannedParent] : '',
    actual: day.effectiveParent ? names[day.effectiveParent] : '',
    deviation: Number(day.isDeviation),
    handover: Number(day.isHandover),
    handoverTime: day.isPlannedHandover ? (day.handoverTime ?? '') : '',
    holiday: holiday ? localization.getHolidayName(holiday) : '',
    visits: day.visits
      .map((visit) => `${names[visit.parent]} ${visit.startTime}–${visit.endTime}`)
      .join(' / '),
  };
}

export function buildCsv(source: DocumentSource, range: DateRange): TextFile {
  const { child, parents, plan, deviations, localization } = source;
  const { t } = localization;
  const names = getParentNames(parents);
  const rows = resolveDays(plan, deviations, range).map((day) =>
    createRow(day, names, localization),
  );

  // Every field is quoted, so that a name stays in one cell whichever delimiter the reader splits on.
  const table = unparse(
    {
      fields: COLUMNS.map((column) => t(`documents.csv.${column}`)),
      data: rows.map((row) => COLUMNS.map((column) => row[column])),
    },
    { delimiter: getCsvDelimiter(localization), escapeFormulae: FORMULA_PATTERN, quotes: true },
  );

  const fileName = createFileName({
    title: t('documents.titles.csv'),
    childName: child.name,
    bounds: [range.startDate, range.endDate],
    fileType: 'csv',
  });
  return { fileType: 'csv', fileName, text: `${BYTE_ORDER_MARK}${table}\r\n` };
}
