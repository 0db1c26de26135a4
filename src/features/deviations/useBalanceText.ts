import { useShortParentNames } from '../../components/useShortParentNames';
import { useLocalization } from '../../i18n/useLocalization';

export const MAX_BALANCE_NAME_LENGTH = 20;

/** Describes a net difference (A minus B) as "Sam has 1 day more than planned". */
export function useBalanceText(): (net: number) => string {
  const { t } = useLocalization();
  const names = useShortParentNames(MAX_BALANCE_NAME_LENGTH);
  return (net) => {
    if (net === 0) return t('deviations.balance.even');
    return t('deviations.balance.lead', {
      name: net > 0 ? names.A : names.B,
      count: Math.abs(net),
    });
  };
}
