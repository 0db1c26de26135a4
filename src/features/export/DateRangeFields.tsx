import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { PeriodFields } from '../../components/pickers/PeriodFields';
import { getYearRange } from '../../domain/dates/dateRange';
import { getYear } from '../../domain/dates/localDate';
import type { DateRange, LocalDate } from '../../domain/dates/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useToday } from '../../state/useClock';
import { Box } from '../../ui/Box';
import { ChipGroup } from '../../ui/ChipGroup';
import { getNextTwelveMonths } from './exportSettings';

const PRESETS = {
  thisYear: {
    labelKey: 'common.period.thisYear',
    getRange: (today) => getYearRange(getYear(today)),
  },
  lastYear: {
    labelKey: 'common.period.lastYear',
    getRange: (today) => getYearRange(getYear(today) - 1),
  },
  nextTwelveMonths: { labelKey: 'exporting.nextTwelveMonths', getRange: getNextTwelveMonths },
} as const satisfies Record<
  string,
  { labelKey: string; getRange: (today: LocalDate) => DateRange }
>;

type PresetName = keyof typeof PRESETS;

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
  const selectedPreset = presets.find((name) => isEqual(PRESETS[name].getRange(today), value));
  return (
    <Box gap="xs">
      <ChipGroup
        label={t('common.period.label')}
        options={presets.map((name) => ({ value: name, label: t(PRESETS[name].labelKey) }))}
        value={selectedPreset}
        onChange={(name) => name && onChange(PRESETS[name].getRange(today))}
      />
      <PeriodFields value={value} error={error} onChange={onChange} />
    </Box>
  );
}
