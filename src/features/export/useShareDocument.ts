import { listDeviations } from '../../database/repositories/deviationRepository';
import { listNotesInRange } from '../../database/repositories/noteRepository';
import { getParents } from '../../database/repositories/parentRepository';
import { getPlan } from '../../database/repositories/planRepository';
import type { Child } from '../../domain/family/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services';
import { useDatabase } from '../../state/databaseContext';
import { buildDocument } from './buildDocument';
import type { ExportSettings } from './exportSettings';

/** The one path of every document: read, build, share. `services.files` deletes a failed file. */
export function useShareDocument(child: Child): (settings: ExportSettings) => Promise<void> {
  const { files, getTimestamp } = useServices();
  const database = useDatabase();
  const localization = useLocalization();

  return (settings) => {
    const parents = getParents(database);
    if (!parents) throw new Error(`The family of childId ${child.id} has no parents`);
    const source = {
      child,
      parents,
      plan: getPlan(database, child.planId),
      deviations: listDeviations(database, child.id),
      localization,
      createdAt: getTimestamp(),
    };
    const file = buildDocument(source, settings, (range) =>
      listNotesInRange(database, child.id, range),
    );
    return file.fileType === 'pdf' ? files.sharePdf(file) : files.shareText(file);
  };
}
