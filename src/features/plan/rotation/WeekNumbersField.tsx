import type { ReactElement } from 'react';
import type { LocalDate } from '../../../domain/dates/types';
import { findNextWeek53 } from '../../../domain/rotation/findNextWeek53';
import { toggleWeekNumbers } from '../../../domain/rotation/toggleWeekNumbers';
import { useLocalization } from '../../../i18n/useLocalization';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import type { DraftProps } from './draftProps';

/** Whether a two-week pattern follows even and odd weeks. The week of `date` keeps its nights. */
export function WeekNumbersField({
  draft,
  date,
  onChange,
}: DraftProps & { date: LocalDate }): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const { cycle } = draft;
  const hint =
    cycle.type === 'week_parity'
      ? t('rotation.weekNumbers.onHint', {
          dates: formatDateRange(findNextWeek53(date, cycle.handoverWeekday), 'dateShort'),
        })
      : t('rotation.weekNumbers.offHint');

  return (
    <Section footnote={hint}>
      <ListCard>
        <SwitchRow
          label={t('rotation.weekNumbers.label')}
          value={cycle.type === 'week_parity'}
          onChange={() => onChange(toggleWeekNumbers(draft, date))}
        />
      </ListCard>
    </Section>
  );
}
