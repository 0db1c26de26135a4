import { useConfirmation } from '../../../components/useConfirmation';
import { countChildRecords, deleteChild } from '../../../database/repositories/childRepository';
import { listPlanSiblingNames } from '../../../domain/family/planSharing';
import type { Child } from '../../../domain/family/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { useDatabaseQuery } from '../../../state/useDatabaseQuery';
import { useFamily } from '../../../state/useFamily';
import { useWrite } from '../../../state/useWrite';

/** Deletes a child after a confirmation that names what goes with it. Null for a new child. */
export function useChildDeletion(child: Child | undefined): (() => Promise<boolean>) | null {
  const { t, formatList } = useLocalization();
  const { children } = useFamily();
  const write = useWrite();
  const requestConfirmation = useConfirmation();
  const recordCounts = useDatabaseQuery(['childRecordCounts', child?.id], (database) =>
    child ? countChildRecords(database, child.id) : null,
  );
  if (!child || !recordCounts) return null;

  return async () => {
    const { noteCount, deviationCount } = recordCounts;
    const items = [child.name];
    if (noteCount > 0) items.push(t('common.notes', { count: noteCount }));
    if (deviationCount > 0) items.push(t('common.deviations', { count: deviationCount }));
    const siblingNames = listPlanSiblingNames(children, child);
    const planSentence =
      siblingNames.length === 0
        ? t('settings.children.deleteWithPlan')
        : t('settings.children.deleteWithoutPlan', { names: formatList(siblingNames) });

    // Android cuts a dialog's title after two lines, so the counts are in the message.
    const isConfirmed = await requestConfirmation({
      title: t('common.deleteTitle', { name: child.name }),
      message: `${t('settings.children.deleteItems', { items: formatList(items) })} ${planSentence}`,
    });
    return isConfirmed && write((database) => deleteChild(database, child.id));
  };
}
