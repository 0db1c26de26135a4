import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { computeSwapEffect, type Swap } from '../../../domain/deviations/swap';
import type { Child } from '../../../domain/family/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { useDeviations } from '../../../state/useDeviations';
import { usePlan } from '../../../state/useFamily';
import { Banner } from '../../../ui/Banner';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { BalanceCard } from '../BalanceCard';
import { useBalanceText } from '../useBalanceText';

/** The balance that `child` would have after `swap`, compared with the current one. */
export function SwapEffectSection({ child, swap }: { child: Child; swap: Swap }): ReactElement {
  const { t } = useLocalization();
  const getBalanceText = useBalanceText();
  // Read once: after Save, the stored deviations include `swap` while the form closes.
  const [deviations] = useState(useDeviations(child.id));
  const effect = computeSwapEffect(usePlan(child.planId), deviations, swap);
  if (!effect) return <Banner tone="info" icon={Scale} message={t('deviations.swap.effectHint')} />;

  const { firstYear, lastYear, before, after } = effect;
  const years = firstYear === lastYear ? `${firstYear}` : `${firstYear}–${lastYear}`;
  return (
    <Section title={t('deviations.swap.effect', { name: child.name, years })}>
      <BalanceCard counts={after}>
        <Text variant="secondary">
          {before.net === after.net
            ? t('deviations.swap.unchanged')
            : t('deviations.swap.before', { balance: getBalanceText(before.net) })}
        </Text>
      </BalanceCard>
    </Section>
  );
}
