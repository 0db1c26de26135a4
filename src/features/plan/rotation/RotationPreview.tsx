import { useMemo, useState, type ReactElement } from 'react';
import { MonthGrid } from '../../../components/monthGrid/MonthGrid';
import { StepHeader } from '../../../components/pickers/StepHeader';
import { useMonthSteps } from '../../../components/pickers/useMonthSteps';
import { buildMonthLayout } from '../../../domain/calendar/buildMonthLayout';
import type { YearMonth } from '../../../domain/dates/types';
import { resolveRotationDays } from '../../../domain/schedule/resolveRotationDays';
import type { Rotation, RotationCycle } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { Box } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { Section } from '../../../ui/Section';
import { ShareLegend } from './ShareLegend';

type RotationPreviewProps = {
  rotations: Rotation[];
  /** The cycle whose shares stand below the month. */
  cycle?: RotationCycle;
  initialMonth: YearMonth;
};

/** The nights that `rotations` give, month by month. */
export function RotationPreview({
  rotations,
  cycle,
  initialMonth,
}: RotationPreviewProps): ReactElement {
  const { t, firstWeekday, formatMonth } = useLocalization();
  const today = useToday();
  const [month, setMonth] = useState(initialMonth);
  const monthSteps = useMonthSteps(month, setMonth);
  const layout = useMemo(
    () => buildMonthLayout(month, firstWeekday, (range) => resolveRotationDays(rotations, range)),
    [month, firstWeekday, rotations],
  );

  return (
    <Section title={t('rotation.preview')} footnote={t('rotation.previewFootnote')}>
      <Card paddingHorizontal="s" paddingTop="xs" paddingBottom="m" gap="xs">
        <StepHeader title={formatMonth(month)} {...monthSteps} />
        <MonthGrid layout={layout} today={today} backdrop="surface" isCompact />
        {cycle && (
          <Box paddingHorizontal="s" paddingTop="s">
            <ShareLegend cycle={cycle} />
          </Box>
        )}
      </Card>
    </Section>
  );
}
