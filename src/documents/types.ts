import type { Timestamp } from '../domain/dates/types';
import type { Child, Parents } from '../domain/family/types';
import type { StoredDeviation, StoredPlan } from '../domain/schedule/storedTypes';
import type { Localization } from '../i18n/createLocalization';

/** The input of every document builder. It holds no notes: only the report receives those. */
export type DocumentSource = {
  child: Pick<Child, 'id' | 'name'>;
  parents: Parents;
  plan: StoredPlan;
  /** All deviations of `child`, also those outside the exported range. */
  deviations: StoredDeviation[];
  localization: Localization;
  createdAt: Timestamp;
};

export type PaperSize = 'A4' | 'Letter';

export type PdfFile = { fileType: 'pdf'; fileName: string; html: string; paperSize: PaperSize };
export type TextFile = { fileType: 'csv' | 'ics'; fileName: string; text: string };
export type DocumentFile = PdfFile | TextFile;
