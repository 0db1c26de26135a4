import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StepHeader } from '../../../components/pickers/StepHeader';
import { listYears } from '../../../domain/dates/listYears';
import { MAX_YEAR, MIN_YEAR } from '../../../domain/dates/localDate';
import { findBlockOverlap } from '../../../domain/holidays/findHolidayOverlaps';
import { canHavePeriods } from '../../../domain/plan/holidayPeriodEdits';
import { listHolidayOccurrences } from '../../../domain/schedule/listHolidayOccurrences';
import type { StoredHoliday } from '../../../domain/schedule/storedTypes';
import type { Rotation } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { Banner } from '../../../ui/Banner';
import { Box } from '../../../ui/Box';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { YearRow } from './YearRow';

const YEARS_PER_PAGE = 5;

type HolidayYearListProps = { holiday: StoredHoliday; rotations: Rotation[]; initialYear: number };

/** The holiday's dates and parents for a page of years. A year opens the form for its own dates. */
export function HolidayYearList({
  holiday,
  rotations,
  initialYear,
}: HolidayYearListProps): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const navigation = useNavigation();
  const [firstYear, setFirstYear] = useState(initialYear);
  const years = listYears(firstYear, YEARS_PER_PAGE);
  const rows = years.map((year) => ({
    year,
    occurrences: listHolidayOccurrences(holiday, year, rotations),
  }));
  const overlap = rows.map(({ occurrences }) => findBlockOverlap(occurrences)).find(Boolean);
  const isEditable = canHavePeriods(holiday);

  function openYear(year: number): void {
    navigation.navigate('HolidayYearForm', { holidayId: holiday.id, year });
  }

  return (
    <>
      {overlap && (
        <Banner
          tone="warning"
          message={t('holidays.detail.blockOverlap', { dates: formatDateRange(overlap, 'date') })}
        />
      )}
      <Section
        title={t('holidays.detail.yearByYear')}
        footnote={t(isEditable ? 'holidays.detail.yearHint' : 'holidays.detail.daytimeHint')}
      >
        <ListCard>
          <Box paddingLeft="m" paddingVertical="xxs">
            <StepHeader
              title={`${Math.min(...years)}–${Math.max(...years)}`}
              previous={{
                label: t('common.picker.earlierYears'),
                isDisabled: firstYear <= MIN_YEAR,
                onPress: () => setFirstYear(firstYear - YEARS_PER_PAGE),
              }}
              next={{
                label: t('common.picker.laterYears'),
                isDisabled: firstYear + YEARS_PER_PAGE > MAX_YEAR,
                onPress: () => setFirstYear(firstYear + YEARS_PER_PAGE),
              }}
            />
          </Box>
          {rows.map(({ year, occurrences }) => (
            <YearRow
              key={year}
              year={year}
              occurrences={occurrences}
              emptyText={t('holidays.list.noDates')}
              onPress={isEditable ? () => openYear(year) : undefined}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
