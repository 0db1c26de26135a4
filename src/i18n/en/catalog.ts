import { backup } from './backup';
import { calendar } from './calendar';
import { common } from './common';
import { deviations } from './deviations';
import { documents } from './documents';
import { exporting } from './exporting';
import { holidays } from './holidays';
import { notes } from './notes';
import { rotation } from './rotation';
import { settings } from './settings';
import { setup } from './setup';
import { statistics } from './statistics';
import { validation } from './validation';
import { visits } from './visits';

export const englishCatalog = {
  common,
  validation,
  setup,
  rotation,
  visits,
  holidays,
  calendar,
  statistics,
  deviations,
  notes,
  settings,
  exporting,
  documents,
  backup,
};
