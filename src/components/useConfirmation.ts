import { useLocalization } from '../i18n/useLocalization';
import { useServices, type ConfirmationRequest } from '../services';

type ConfirmationOptions = Pick<ConfirmationRequest, 'title' | 'message'> &
  Partial<ConfirmationRequest>;

/** Asks with the platform's dialog. By default it confirms a deletion. */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { t } = useLocalization();
  const { requestConfirmation } = useServices();
  return (options) =>
    requestConfirmation({
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
      ...options,
    });
}
