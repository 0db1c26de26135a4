import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLocalization } from '../i18n/useLocalization';
import { useConfirmation } from './useConfirmation';

/** Asks before Cancel, a swipe or Android's back button discards unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): void {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
    if (!isConfirmed) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
}
