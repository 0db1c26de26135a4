import type { ReactElement } from 'react';
import { listYears } from '../../../../domain/dates/listYears';
import { listPeriodYears } from '../../../../domain/plan/holidayPeriodEdits';
import type { HolidayTerms } from '../../../../domain/plan/holidayRuleEdits';
import { getDateRuleRange } from '../../../../domain/schedule/getDateRuleRange';
import { listHolidayOccurrences } from '../../../../domain/schedule/listHolidayOccurrences';
import type { Holiday, Rotation } from '../../../../domain/schedule/types';
import { holidayTermsSchema } from '../../../../domain/validation/holidayRuleSchema';
import { useLocalization } from '../../../../i18n/useLocalization';
import { ListCard } from '../../../../ui/ListCard';
import { Section } from '../../../../ui/Section';
import { YearRow } from '../YearRow';

const PREVIEW_YEAR_COUNT = 3;

type RulePreviewProps = {
  holiday: Holiday;
  terms: HolidayTerms;
  firstYear: number;
  lastYear: number;
  rotations: Rotation[];
};

/** The dates and parents that `terms` give in the next years. Renders nothing while they are invalid. */
export function RulePreview({
  holiday,
  terms,
  firstYear,
  lastYear,
  rotations,
}: RulePreviewProps): ReactElement | null {
  const { t, formatList } = useLocalization();
  if (!holidayTermsSchema.allows(terms)) return null;
  const years = listYears(firstYear, PREVIEW_YEAR_COUNT).filter((year) => year <= lastYear);
  const periodYears = listPeriodYears(holiday).map(String);
  const previewedHoliday = { ...holiday, rules: [{ ...terms, firstYear, lastYear }] };

  return (
    <Section
      title={t('holidays.form.preview')}
      footnote={
        periodYears.length > 0
          ? t('holidays.form.ownDatesYears', { years: formatList(periodYears) })
          : undefined
      }
    >
      <ListCard>
        {years.map((year) => (
          <YearRow
            key={year}
            year={year}
            occurrences={listHolidayOccurrences(previewedHoliday, year, rotations)}
            emptyText={t(
              getDateRuleRange(terms.dateRule, year)
                ? 'holidays.form.needsRotation'
                : 'holidays.form.noWeek53',
            )}
          />
        ))}
      </ListCard>
    </Section>
  );
}
