import type { ReactElement } from 'react';
import type { RotationCycle } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { Chip } from '../../../ui/Chip';
import { FieldRow } from '../../../ui/FieldRow';
import { OptionList } from '../../../ui/OptionList';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import type { CycleProps } from './draftProps';
import { WEEKEND_ORDINALS } from './weekendOrdinals';

const BASES = ['friday', 'full_weekend'] as const;

type WeekendProps = CycleProps<Extract<RotationCycle, { type: 'monthly_weekends' }>>;

export function WeekendOrdinalsField({
  cycle,
  error,
  onChange,
}: WeekendProps & { error?: string }): ReactElement {
  const { t } = useLocalization();

  function toggleOrdinal(ordinal: number): void {
    const weekendOrdinals = cycle.weekendOrdinals.includes(ordinal)
      ? cycle.weekendOrdinals.filter((other) => other !== ordinal)
      : [...cycle.weekendOrdinals, ordinal].sort((first, second) => first - second);
    onChange({ ...cycle, weekendOrdinals });
  }

  return (
    <FieldRow label={t('rotation.weekends.ordinalsLabel')} error={error}>
      <Row flexWrap="wrap" flexShrink={1} gap="xs" rowGap="none">
        {WEEKEND_ORDINALS.map(({ ordinal, labelKey }) => (
          <Chip
            key={ordinal}
            role="checkbox"
            text={t(labelKey)}
            isChecked={cycle.weekendOrdinals.includes(ordinal)}
            onPress={() => toggleOrdinal(ordinal)}
          />
        ))}
      </Row>
    </FieldRow>
  );
}

export function WeekendBasisField({ cycle, onChange }: WeekendProps): ReactElement {
  const { t } = useLocalization();
  const label = t('rotation.weekends.basisLabel');
  return (
    <Section title={label}>
      <OptionList
        label={label}
        options={BASES.map((value) => ({ value, label: t(`rotation.weekends.${value}`) }))}
        value={cycle.weekendBasis}
        onChange={(weekendBasis) => onChange({ ...cycle, weekendBasis })}
      />
    </Section>
  );
}
