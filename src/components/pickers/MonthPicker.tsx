import { useState, type ReactElement } from 'react';
import { createYearMonth, getMonthParts } from '../../domain/dates/months';
import type { YearMonth } from '../../domain/dates/types';
import { capitalizeText } from '../../i18n/createFormatter';
import { useLocalization } from '../../i18n/useLocalization';
import { Box } from '../../ui/Box';
import { ChoiceGrid } from './ChoiceGrid';
import { StepHeader } from './StepHeader';
import { useYearSteps } from './useYearSteps';
import { YearPicker } from './YearPicker';

type MonthPickerProps = {
  value: YearMonth;
  onChange: (month: YearMonth) => void;
  startsWithYears?: boolean;
};

export function MonthPicker({
  value,
  onChange,
  startsWithYears = false,
}: MonthPickerProps): ReactElement {
  const { t, formatMonthName } = useLocalization();
  const [year, setYear] = useState(getMonthParts(value).year);
  const [isChoosingYear, setIsChoosingYear] = useState(startsWithYears);
  const yearSteps = useYearSteps(year, setYear);

  function selectYear(selectedYear: number): void {
    setYear(selectedYear);
    setIsChoosingYear(false);
  }

  if (isChoosingYear) return <YearPicker value={year} onChange={selectYear} />;

  const options = Array.from({ length: 12 }, (_, index) => ({
    value: createYearMonth(year, index + 1),
    label: capitalizeText(formatMonthName(index + 1, 'long')),
  }));
  return (
    <Box>
      <StepHeader
        title={String(year)}
        titleAction={{
          label: t('common.picker.chooseYear', { year }),
          onPress: () => setIsChoosingYear(true),
        }}
        {...yearSteps}
      />
      <ChoiceGrid label={String(year)} options={options} value={value} onChange={onChange} />
    </Box>
  );
}
