import { useState, type ReactElement } from 'react';
import { PeriodFields } from '../../../components/pickers/PeriodFields';
import { SelectField } from '../../../components/pickers/SelectField';
import type { DateRange } from '../../../domain/dates/types';
import { findPreset, getPresetRange, PERIOD_PRESETS } from '../../../domain/totals/periodPresets';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { Box } from '../../../ui/Box';
import { ListCard } from '../../../ui/ListCard';

const PERIOD_CHOICES = [...PERIOD_PRESETS, 'custom'] as const;

type PeriodChoice = (typeof PERIOD_CHOICES)[number];

type PeriodSelectorProps = {
  range: DateRange;
  error: string | undefined;
  onChange: (range: DateRange) => void;
};

export function PeriodSelector({ range, error, onChange }: PeriodSelectorProps): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  const [choice, setChoice] = useState<PeriodChoice>(findPreset(range, today) ?? 'custom');

  function selectChoice(nextChoice: PeriodChoice): void {
    setChoice(nextChoice);
    if (nextChoice !== 'custom') onChange(getPresetRange(nextChoice, today));
  }

  return (
    <Box gap="s">
      <ListCard>
        <SelectField
          label={t('common.period.label')}
          options={PERIOD_CHOICES.map((value) => ({ value, label: t(`common.period.${value}`) }))}
          value={choice}
          onChange={selectChoice}
        />
      </ListCard>
      {choice === 'custom' && <PeriodFields value={range} error={error} onChange={onChange} />}
    </Box>
  );
}
