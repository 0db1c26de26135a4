import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { PeriodFields } from '../../components/pickers/PeriodFields';
import type { DateRange, LocalDate } from '../../domain/dates/types';
import { getPresetRange, type PeriodPreset } from '../../domain/totals/periodPresets';
import { useLocalization } from '../../i18n/useLocalization';
import { useToday } from '../../state/useClock';
import { Box } from '../../ui/Box';
import { ChipGroup } from '../../ui/ChipGroup';
import { getNext12Months } from './exportSettings';

type PresetName = PeriodPreset | 'next12Months';

function getRange(name: PresetName, today: LocalDate): DateRange {
  return name === 'next12Months' ? getNext12Months(today) : getPresetRange(name, today);
}

type DateRangeFieldsProps = {
  presets: PresetName[];
  value: DateRange;
  error: string | undefined;
  onChange: (range: DateRange) => void;
};

/** From and To, under chips that fill in both. */
export function DateRangeFields({
  presets,
  value,
  error,
  onChange,
}: DateRangeFieldsProps): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  const selectedPreset = presets.find((name) => isEqual(getRange(name, today), value));
  return (
    <Box gap="xs">
      <ChipGroup
        label={t('common.period.label')}
        options={presets.map((name) => ({ value: name, label: t(`common.period.${name}`) }))}
        value={selectedPreset}
        onChange={(name) => name && onChange(getRange(name, today))}
      />
      <PeriodFields value={value} error={error} onChange={onChange} />
    </Box>
  );
}
