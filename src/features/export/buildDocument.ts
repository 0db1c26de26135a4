import { buildCsv } from '../../documents/csv/buildCsv';
import { buildICalendar } from '../../documents/icalendar/buildICalendar';
import { buildMonthPdf } from '../../documents/month/buildMonthPdf';
import { buildReportPdf } from '../../documents/report/buildReportPdf';
import type { DocumentFile, DocumentSource } from '../../documents/types';
import { buildYearPdf } from '../../documents/year/buildYearPdf';
import type { DateRange } from '../../domain/dates/types';
import type { Note } from '../../domain/family/types';
import type { ExportSettings } from './exportSettings';

/** Calls `listNotes` only for a report with `includeNotes`. */
export function buildDocument(
  source: DocumentSource,
  settings: ExportSettings,
  listNotes: (range: DateRange) => Note[],
): DocumentFile {
  const { recordRange, includeComments, includeNotes } = settings;
  switch (settings.documentType) {
    case 'month':
      return buildMonthPdf(source, settings);
    case 'year':
      return buildYearPdf(source, settings);
    case 'report': {
      const notes = includeNotes ? listNotes(recordRange) : [];
      return buildReportPdf(source, { range: recordRange, includeComments, notes });
    }
    case 'icalendar':
      return buildICalendar(source, { ...settings, range: settings.icalendarRange });
    case 'csv':
      return buildCsv(source, recordRange);
  }
}
