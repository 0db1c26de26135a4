import { useState, type ReactElement } from 'react';
import { MAX_YEAR, MIN_YEAR } from '../../domain/dates/localDate';
import { useLocalization } from '../../i18n/useLocalization';
import { Box } from '../../ui/Box';
import { ChoiceGrid } from './ChoiceGrid';
import { StepHeader } from './StepHeader';

const YEARS_PER_PAGE = 15;
/** The first page ends a few years after `value`, so that it holds most children's birth years. */
const YEARS_BEFORE_VALUE = 9;

type YearPickerProps = { value: number; onChange: (year: number) => void };

function clampFirstYear(year: number): number {
  return Math.min(Math.max(year, MIN_YEAR), MAX_YEAR - YEARS_PER_PAGE + 1);
}

export function YearPicker({ value, onChange }: YearPickerProps): ReactElement {
  const { t } = useLocalization();
  const [firstYear, setFirstYear] = useState(clampFirstYear(value - YEARS_BEFORE_VALUE));
  const lastYear = firstYear + YEARS_PER_PAGE - 1;
  const title = `${firstYear}–${lastYear}`;
  const years = Array.from({ length: YEARS_PER_PAGE }, (_, index) => firstYear + index);
  return (
    <Box>
      <StepHeader
        title={title}
        previous={{
          label: t('common.picker.earlierYears'),
          isDisabled: firstYear === MIN_YEAR,
          onPress: () => setFirstYear(clampFirstYear(firstYear - YEARS_PER_PAGE)),
        }}
        next={{
          label: t('common.picker.laterYears'),
          isDisabled: lastYear === MAX_YEAR,
          onPress: () => setFirstYear(clampFirstYear(firstYear + YEARS_PER_PAGE)),
        }}
      />
      <ChoiceGrid
        label={title}
        options={years.map((year) => ({ value: year, label: String(year) }))}
        value={value}
        onChange={onChange}
      />
    </Box>
  );
}
