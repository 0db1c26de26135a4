import type { ReactElement } from 'react';
import { ParentSwatch } from '../../../components/ParentSwatch';
import { useShortParentNames } from '../../../components/useShortParentNames';
import type { LocalDate } from '../../../domain/dates/types';
import { listUpcomingVisits, type UpcomingVisit } from '../../../domain/plan/listUpcomingVisits';
import type { StoredPlan } from '../../../domain/schedule/storedTypes';
import type { VisitRule } from '../../../domain/schedule/types';
import { visitRuleSchema } from '../../../domain/validation/visitRuleSchema';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

const MAX_NAME_LENGTH = 20;
const SHOWN_DATE_COUNT = 5;

function VisitRow({
  date,
  skipReason,
  visitRule,
}: UpcomingVisit & { visitRule: VisitRule }): ReactElement {
  const { t, formatDate, formatTimeRange, getHolidayName } = useLocalization();
  const names = useShortParentNames(MAX_NAME_LENGTH);

  function describeVisit(): string {
    if (skipReason === null) return formatTimeRange(visitRule);
    return skipReason.type === 'holiday'
      ? t('visits.form.skippedForHoliday', { holiday: getHolidayName(skipReason.holiday) })
      : t('visits.form.skippedForStay', { name: names[visitRule.parent] });
  }

  return (
    <Row gap="m">
      <Box opacity={skipReason ? 0 : 1}>
        <ParentSwatch slot={visitRule.parent} />
      </Box>
      <Row flex={1} flexWrap="wrap" justifyContent="space-between" rowGap="none">
        <Text
          variant={skipReason ? 'secondary' : 'control'}
          textDecorationLine={skipReason ? 'line-through' : 'none'}
        >
          {capitalizeText(formatDate(date, 'weekdayDayMonth'))}
        </Text>
        <Text variant="secondary" isTabular>
          {describeVisit()}
        </Text>
      </Row>
    </Row>
  );
}

type VisitPreviewProps = { plan: StoredPlan; visitRule: VisitRule; fromDate: LocalDate };

/** The next dates of `visitRule`, skipped ones included. Renders nothing while it is invalid. */
export function VisitPreview({
  plan,
  visitRule,
  fromDate,
}: VisitPreviewProps): ReactElement | null {
  const { t } = useLocalization();
  if (!visitRuleSchema.allows(visitRule)) return null;
  const visits = listUpcomingVisits(plan, visitRule, fromDate);
  const hasVisit = visits.some(({ skipReason }) => skipReason === null);

  return (
    <Section title={t('visits.form.nextVisits')} footnote={t('visits.form.footnote')}>
      <Card>
        {!hasVisit && <Text color="textMuted">{t('visits.form.noVisits')}</Text>}
        {visits.slice(0, SHOWN_DATE_COUNT).map((visit) => (
          <VisitRow key={visit.date} {...visit} visitRule={visitRule} />
        ))}
      </Card>
    </Section>
  );
}
