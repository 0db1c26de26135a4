import { useState, type ReactElement } from 'react';
import { getDayRange } from '../../domain/dates/dateRange';
import type { DateRange, LocalDate } from '../../domain/dates/types';
import { useLocalization } from '../../i18n/useLocalization';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Sheet } from '../Sheet';
import { DayPicker, type DayPickerOptions } from './DayPicker';

type NightRangeSheetProps = DayPickerOptions & {
  title: string;
  value: DateRange | null;
  onChange: (range: DateRange) => void;
  onClose: () => void;
};

/** The first tap selects one night, and a second tap extends the range to that night. */
export function NightRangeSheet({
  title,
  value,
  onChange,
  onClose,
  ...options
}: NightRangeSheetProps): ReactElement {
  const { t, formatStay } = useLocalization();
  const [range, setRange] = useState(value);
  const [firstTappedDate, setFirstTappedDate] = useState<LocalDate | null>(null);

  function selectDay(date: LocalDate): void {
    if (firstTappedDate === null) {
      setRange(getDayRange(date));
      setFirstTappedDate(date);
      return;
    }
    setRange(
      date < firstTappedDate
        ? { startDate: date, endDate: firstTappedDate }
        : { startDate: firstTappedDate, endDate: date },
    );
    setFirstTappedDate(null);
  }

  function confirmRange(): void {
    if (range) onChange(range);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Box alignItems="center">
            <Text variant="row" textAlign="center">
              {range ? formatStay(range) : t('common.picker.noNights')}
            </Text>
            <Text variant="secondary" textAlign="center">
              {t(firstTappedDate ? 'common.picker.tapLastNight' : 'common.picker.tapFirstNight')}
            </Text>
          </Box>
          <Button label={t('common.done')} isDisabled={range === null} onPress={confirmRange} />
        </>
      }
    >
      <DayPicker selectedRange={range} onDayPress={selectDay} {...options} />
    </Sheet>
  );
}
