import type { ReactElement } from 'react';
import { ParentField } from '../../../components/ParentField';
import { DateField } from '../../../components/pickers/DateField';
import { NumberField } from '../../../components/pickers/NumberField';
import { WeekdayField } from '../../../components/pickers/WeekdayField';
import type { ParentSlot } from '../../../domain/family/parentSlot';
import {
  findMajorityParent,
  getFirstParent,
  swapParents,
} from '../../../domain/rotation/cycleOperations';
import {
  findDraftViolation,
  setCycleLength,
  setStartDate,
} from '../../../domain/rotation/rotationDraft';
import type { RotationCycle } from '../../../domain/schedule/types';
import { MAX_CYCLE_LENGTH } from '../../../domain/validation/rotationSchema';
import { useLocalization } from '../../../i18n/useLocalization';
import { ListCard } from '../../../ui/ListCard';
import type { DraftProps } from './draftProps';
import { WeekendOrdinalsField } from './WeekendFields';

const FIRST_PARENT_LABELS = {
  one_week: 'rotation.firstWith',
  two_week: 'rotation.firstWith',
  custom: 'rotation.firstWith',
  week_parity: 'rotation.evenWeeksWith',
  monthly_weekends: 'rotation.weekendsWith',
} as const;

/** The fields that the chosen type of cycle requires. */
export function CycleFields({
  draft,
  startDateLabel,
  onChange,
}: DraftProps & { startDateLabel: string }): ReactElement {
  const { t } = useLocalization();
  const { cycle, customGrid } = draft;
  const violation = findDraftViolation(draft);
  const error = violation ? t(`validation.${violation}`) : undefined;
  // "First with" would read as "the first weekend with" in a template such as every other weekend.
  const asksForMajority = !customGrid && cycle.type !== 'monthly_weekends';
  const majorityParent = asksForMajority ? findMajorityParent(cycle) : null;
  const shownParent = majorityParent ?? getFirstParent(cycle);

  function setCycle(newCycle: RotationCycle): void {
    onChange({ ...draft, cycle: newCycle });
  }

  function selectParent(parent: ParentSlot): void {
    if (parent !== shownParent) setCycle(swapParents(cycle));
  }

  return (
    <ListCard>
      {'startDate' in cycle && (
        <DateField
          label={startDateLabel}
          hint={cycle.type === 'custom' && !customGrid ? t('rotation.startsOnMonday') : undefined}
          value={cycle.startDate}
          onChange={(date) => onChange(setStartDate(draft, date))}
        />
      )}
      <ParentField
        label={t(majorityParent ? 'rotation.mostNightsWith' : FIRST_PARENT_LABELS[cycle.type])}
        value={shownParent}
        onChange={selectParent}
      />
      {customGrid && (
        <NumberField
          label={t('rotation.cycleLength')}
          value={customGrid.cycleLength}
          minimum={1}
          maximum={MAX_CYCLE_LENGTH}
          error={error}
          onChange={(cycleLength) => onChange(setCycleLength(draft, cycleLength))}
        />
      )}
      {cycle.type === 'week_parity' && (
        <WeekdayField
          label={t('rotation.weekStartsOn')}
          value={cycle.handoverWeekday}
          onChange={(handoverWeekday) => setCycle({ ...cycle, handoverWeekday })}
        />
      )}
      {cycle.type === 'monthly_weekends' && (
        <WeekendOrdinalsField cycle={cycle} error={error} onChange={setCycle} />
      )}
    </ListCard>
  );
}
