import type { ReactElement } from 'react';
import type { RotationCycle } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { Chip } from '../../../ui/Chip';
import { FieldRow } from '../../../ui/FieldRow';
import { ListCard } from '../../../ui/ListCard';
import { OptionRow } from '../../../ui/OptionRow';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import type { CycleProps } from './draftProps';

const ORDINALS = [1, 2, 3, 4, 5] as const;
const ORDINAL_KEYS = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', 5: 'fifth' } as const;
const BASES = ['friday', 'full_weekend'] as const;

type WeekendProps = CycleProps<Extract<RotationCycle, { type: 'monthly_weekends' }>>;

export function WeekendOrdinalsField({
  cycle,
  error,
  onChange,
}: WeekendProps & { error?: string }): ReactElement {
  const { t } = useLocalization();

  function toggleOrdinal(toggledOrdinal: number): void {
    const weekendOrdinals = ORDINALS.filter((ordinal) => {
      const isChosen = cycle.weekendOrdinals.includes(ordinal);
      return ordinal === toggledOrdinal ? !isChosen : isChosen;
    });
    onChange({ ...cycle, weekendOrdinals });
  }

  return (
    <FieldRow label={t('rotation.weekends.ordinalsLabel')} error={error}>
      <Row flexWrap="wrap" flexShrink={1} gap="xs" rowGap="none">
        {ORDINALS.map((ordinal) => (
          <Chip
            key={ordinal}
            role="checkbox"
            text={t(`rotation.weekends.ordinals.${ORDINAL_KEYS[ordinal]}`)}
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
      <ListCard role="radiogroup" aria-label={label}>
        {BASES.map((weekendBasis) => (
          <OptionRow
            key={weekendBasis}
            title={t(`rotation.weekends.${weekendBasis}`)}
            isChecked={cycle.weekendBasis === weekendBasis}
            onPress={() => onChange({ ...cycle, weekendBasis })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
