import { type } from 'arktype';
import {
  addMonths,
  getMonthParts,
  getMonthRange,
  getYearMonth,
  MAX_MONTH,
} from '../../domain/dates/months';
import type { DateRange, LocalDate, YearMonth } from '../../domain/dates/types';
import type { ParentSlot } from '../../domain/family/parentSlot';
import { getPresetRange } from '../../domain/totals/periodPresets';
import { exportMonthsSchema, exportRangeSchema } from '../../domain/validation/exportSchemas';

export const DOCUMENT_TYPES = ['month', 'year', 'report', 'icalendar', 'csv'] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** `month` presets the month and year calendars, and `range` the report and the CSV file. */
export type ExportParams = { documentType?: DocumentType; month?: YearMonth; range?: DateRange };

/** The fields of all five documents, so that a change of document keeps the dates entered. */
export type ExportSettings = {
  documentType: DocumentType;
  startMonth: YearMonth;
  endMonth: YearMonth;
  year: number;
  /** For the report and the CSV file. */
  recordRange: DateRange;
  icalendarRange: DateRange;
  parent: ParentSlot | 'both';
  includeDeviations: boolean;
  includeLegend: boolean;
  includeReminders: boolean;
  includeComments: boolean;
  includeNotes: boolean;
};

export type ExportFieldsProps = {
  settings: ExportSettings;
  onChange: (changes: Partial<ExportSettings>) => void;
};

/** Applied whenever the document or the child changes: consent to print private text never carries over. */
export const WITHOUT_PRIVATE_TEXT = { includeComments: false, includeNotes: false };

/** The month of `today` and the eleven after it. */
export function getNext12Months(today: LocalDate): DateRange {
  const startMonth = getYearMonth(today);
  const endMonth = addMonths(startMonth, 11);
  return {
    startDate: getMonthRange(startMonth).startDate,
    endDate: getMonthRange(endMonth < MAX_MONTH ? endMonth : MAX_MONTH).endDate,
  };
}

export function createExportSettings(params: ExportParams, today: LocalDate): ExportSettings {
  const { documentType = 'month', month = getYearMonth(today) } = params;
  return {
    documentType,
    startMonth: month,
    endMonth: month,
    year: getMonthParts(month).year,
    recordRange: params.range ?? getPresetRange('thisYear', today),
    icalendarRange: getNext12Months(today),
    parent: 'both',
    includeDeviations: true,
    includeLegend: true,
    includeReminders: false,
    ...WITHOUT_PRIVATE_TEXT,
  };
}

function validatePeriod(settings: ExportSettings): unknown {
  switch (settings.documentType) {
    case 'month':
      return exportMonthsSchema(settings);
    case 'year':
      return settings.year;
    case 'icalendar':
      return exportRangeSchema(settings.icalendarRange);
    case 'report':
    case 'csv':
      return exportRangeSchema(settings.recordRange);
  }
}

/** Why the chosen document's period is refused. `message` is a `ValidationCode`. */
export function findPeriodError(settings: ExportSettings): { message: string } | undefined {
  const result = validatePeriod(settings);
  return result instanceof type.errors ? result.issues[0] : undefined;
}
