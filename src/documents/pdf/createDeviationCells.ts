import type { DeviationSummary } from '../../domain/totals/summarizeDeviations';
import { getParentNames } from '../getParentNames';
import type { DocumentSource } from '../types';
import type { TableCell } from './createTable';

/** The planned parent, the actual parent and the counted days of one deviation. */
export function createDeviationCells(
  { deviation, plannedParents, countedDayCount }: DeviationSummary,
  { parents, localization: { t } }: DocumentSource,
  maxNameLength?: number,
): TableCell[] {
  const names = getParentNames(parents, maxNameLength);

  function createPlannedCell(): TableCell {
    const [parent, otherParent] = plannedParents;
    if (!parent) return { text: t('documents.deviations.noPlan') };
    if (otherParent) return { text: t('documents.deviations.bothParents') };
    return { text: names[parent], parent };
  }

  return [
    createPlannedCell(),
    { text: names[deviation.actualParent], parent: deviation.actualParent },
    { text: String(countedDayCount) },
  ];
}
