import { useRef, useState } from 'react';
import { waitForNextFrame } from '../../components/waitForNextFrame';
import { listDeviations } from '../../database/repositories/deviationRepository';
import { listNotesInRange } from '../../database/repositories/noteRepository';
import { getPlan } from '../../database/repositories/planRepository';
import type { Child, Parents } from '../../domain/family/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services';
import { useDatabase } from '../../state/databaseContext';
import { buildDocument } from './buildDocument';
import type { ExportSettings } from './exportSettings';

type ExportStatus = 'idle' | 'busy' | 'failed';

type DocumentExport = {
  status: ExportStatus;
  exportDocument: (settings: ExportSettings) => Promise<void>;
  clearFailure: () => void;
};

/** The one path of every document: read, build, share. `services.files` deletes a failed file. */
export function useDocumentExport(parents: Parents, child: Child): DocumentExport {
  const { files, getTimestamp, playHaptic } = useServices();
  const database = useDatabase();
  const localization = useLocalization();
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState<ExportStatus>('idle');

  function shareDocument(settings: ExportSettings): Promise<void> {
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
  }

  async function exportDocument(settings: ExportSettings): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('busy');
    try {
      await waitForNextFrame();
      await shareDocument(settings);
      setStatus('idle');
    } catch {
      playHaptic('error');
      setStatus('failed');
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    status,
    exportDocument,
    clearFailure: () => setStatus((current) => (current === 'failed' ? 'idle' : current)),
  };
}
