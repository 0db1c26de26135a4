import type { ReactElement } from 'react';
import { DEVIATION_REASONS, type DeviationReason } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';

type ReasonFieldProps = {
  value: DeviationReason | null;
  onChange: (reason: DeviationReason | null) => void;
};

export function ReasonField({ value, onChange }: ReasonFieldProps): ReactElement {
  const { t } = useLocalization();
  const label = t('deviations.form.reason');
  const options = [
    { value: null, label: t('deviations.form.noReason') },
    ...DEVIATION_REASONS.map((reason) => ({ value: reason, label: t(`common.reasons.${reason}`) })),
  ];
  return (
    <Section title={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Section>
  );
}
