import type { ReactElement } from 'react';
import { ParentSwatch } from '../../../components/ParentSwatch';
import type { LocalDate } from '../../../domain/dates/types';
import { listUpcomingVisitDates } from '../../../domain/plan/visitRuleForm';
import type { StoredPlan } from '../../../domain/schedule/storedTypes';
import type { VisitRule } from '../../../domain/schedule/types';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useLocalization } from '../../../i18n/useLocalization';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

const SHOWN_VISIT_COUNT = 4;

type VisitPreviewProps = { plan: StoredPlan; visitRule: VisitRule; fromDate: LocalDate };

export function VisitPreview({ plan, visitRule, fromDate }: VisitPreviewProps): ReactElement {
  const { t, formatDate, formatTimeRange } = useLocalization();
  const dates = listUpcomingVisitDates(plan, visitRule, fromDate).slice(0, SHOWN_VISIT_COUNT);

  return (
    <Section title={t('visits.form.nextVisits')} footnote={t('visits.form.footnote')}>
      <Card>
        {dates.length === 0 && <Text color="textMuted">{t('visits.form.noVisits')}</Text>}
        {dates.map((date) => (
          <Row key={date} gap="m">
            <ParentSwatch slot={visitRule.parent} />
            <Row flex={1} flexWrap="wrap" justifyContent="space-between" rowGap="none">
              <Text variant="control">{capitalizeText(formatDate(date, 'weekdayDayMonth'))}</Text>
              <Text variant="secondary" isTabular>
                {formatTimeRange(visitRule)}
              </Text>
            </Row>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
