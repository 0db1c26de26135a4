import { useState, type ReactElement } from 'react';
import { ParentChip } from '../../../components/ParentChip';
import { useParentLabels } from '../../../components/ParentsProvider';
import {
  listPlannedSegments,
  type PlannedSegment,
} from '../../../domain/deviations/listPlannedSegments';
import type { ParentSlot } from '../../../domain/family/parentSlot';
import type { ResolvedDay } from '../../../domain/schedule/types';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { joinLabels } from '../../../ui/joinTexts';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

const COLLAPSED_SEGMENT_COUNT = 7;

type SegmentRowProps = { segment: PlannedSegment; actualParent: ParentSlot };

function SegmentRow({ segment, actualParent }: SegmentRowProps): ReactElement {
  const { t, formatDate, formatDateRange } = useLocalization();
  const { names } = useParentLabels();
  const { startDate, endDate, plannedParent } = segment;
  const dates =
    startDate === endDate
      ? capitalizeText(formatDate(startDate, 'weekdayDayMonth'))
      : formatDateRange(segment, 'dayMonth');
  const planText = plannedParent
    ? t('common.day.plannedWith', { name: names[plannedParent] })
    : t('deviations.planned.noPlan');
  const remark = plannedParent === actualParent ? t('deviations.planned.notCounted') : undefined;

  return (
    <Row accessible role="group" aria-label={joinLabels(dates, planText, remark)} minHeight={30}>
      <Row flex={1} flexWrap="wrap" justifyContent="space-between" rowGap="none">
        <Text color={remark ? 'textMuted' : 'text'}>{dates}</Text>
        {remark && (
          <Text variant="caption" color="warning">
            {remark}
          </Text>
        )}
      </Row>
      <Box maxWidth="50%">
        {plannedParent ? (
          <ParentChip slot={plannedParent} />
        ) : (
          <Text variant="secondary">{planText}</Text>
        )}
      </Box>
    </Row>
  );
}

type PlannedDaysProps = { days: ResolvedDay[]; actualParent: ParentSlot };

/** The planned parent of each of `days`, marking those that `actualParent` already has. */
export function PlannedDays({ days, actualParent }: PlannedDaysProps): ReactElement {
  const { t } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  const segments = listPlannedSegments(days);
  const visibleSegments = isExpanded ? segments : segments.slice(0, COLLAPSED_SEGMENT_COUNT);

  return (
    <Section title={t('deviations.planned.title')}>
      <Card paddingVertical="m" gap="xs">
        {visibleSegments.map((segment) => (
          <SegmentRow key={segment.startDate} segment={segment} actualParent={actualParent} />
        ))}
        {visibleSegments.length < segments.length && (
          <Button
            variant="secondary"
            isCompact
            label={t('deviations.planned.showAll', { count: segments.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}
