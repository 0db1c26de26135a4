import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useYearSteps } from '../../../components/pickers/useYearSteps';
import { listYears } from '../../../domain/dates/listYears';
import { getModulo } from '../../../domain/dates/weeks';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { SegmentedControl } from '../../../ui/SegmentedControl';

const YEARS_PER_PAGE = 4;

type YearStepperProps = { value: number; currentYear: number; onChange: (year: number) => void };

/** Four years at a time, the first page starting last year, with steps to any other year. */
export function YearStepper({ value, currentYear, onChange }: YearStepperProps): ReactElement {
  const { t } = useLocalization();
  const { previous, next } = useYearSteps(value, onChange);
  const firstYear = value - getModulo(value - (currentYear - 1), YEARS_PER_PAGE);
  const options = listYears(firstYear, YEARS_PER_PAGE).map((year) => ({
    value: year,
    label: String(year),
  }));
  return (
    <Row gap="none">
      <IconButton icon={ChevronLeft} {...previous} />
      <Box flex={1}>
        <SegmentedControl
          label={t('holidays.year')}
          options={options}
          value={value}
          onChange={onChange}
        />
      </Box>
      <IconButton icon={ChevronRight} {...next} />
    </Row>
  );
}
