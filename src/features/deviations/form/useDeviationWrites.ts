import { useConfirmation } from '../../../components/useConfirmation';
import {
  deleteDeviations,
  saveDeviations,
} from '../../../database/repositories/deviationRepository';
import {
  createDeviationRows,
  updateDeviationRows,
} from '../../../domain/deviations/deviationEdits';
import type { Child } from '../../../domain/family/types';
import type { StoredDeviation } from '../../../domain/schedule/storedTypes';
import type { Deviation } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { useWrite, type WriteOptions } from '../../../state/useWrite';

type DeviationWrites = {
  saveDeviation: (fields: Deviation, options: WriteOptions) => boolean;
  /** Resolves to false when the user declines, or when there is no row to delete. */
  confirmAndDelete: () => Promise<boolean>;
};

/** `checkedRows` are the stored rows of `checkedChildren`, and are empty for a new deviation. */
export function useDeviationWrites(
  checkedChildren: Child[],
  checkedRows: StoredDeviation[],
): DeviationWrites {
  const { t, formatDateRange, formatList } = useLocalization();
  const write = useWrite();
  const requestConfirmation = useConfirmation();

  function saveDeviation(fields: Deviation, options: WriteOptions): boolean {
    const childIds = checkedChildren.map(({ id }) => id);
    return write((database, context) => {
      const rows =
        checkedRows.length === 0
          ? createDeviationRows([fields], childIds, context)
          : updateDeviationRows(checkedRows, fields, context);
      if (rows.length > 0) saveDeviations(database, rows);
    }, options);
  }

  async function confirmAndDelete(): Promise<boolean> {
    const [firstRow] = checkedRows;
    if (!firstRow) return false;
    const isConfirmed = await requestConfirmation({
      title: t('deviations.form.deleteTitle', {
        names: formatList(checkedChildren.map(({ name }) => name)),
      }),
      message: t('deviations.form.deleteMessage', { dates: formatDateRange(firstRow, 'date') }),
    });
    const deviationIds = checkedRows.map(({ id }) => id);
    return isConfirmed && write((database) => deleteDeviations(database, deviationIds));
  }

  return { saveDeviation, confirmAndDelete };
}
