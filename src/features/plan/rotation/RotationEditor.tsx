import type { ReactElement } from 'react';
import { MoreOptions } from '../../../components/MoreOptions';
import { TimeField } from '../../../components/pickers/TimeField';
import { WeekdayField } from '../../../components/pickers/WeekdayField';
import { getYearMonth } from '../../../domain/dates/months';
import type { LocalDate } from '../../../domain/dates/types';
import { hasRareOptions } from '../../../domain/rotation/rotationDraft';
import { canToggleWeekNumbers } from '../../../domain/rotation/toggleWeekNumbers';
import type { Rotation, RotationCycle } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { ListCard } from '../../../ui/ListCard';
import { CycleFields } from './CycleFields';
import type { DraftProps } from './draftProps';
import { NightGrid } from './NightGrid';
import { RotationPreview } from './RotationPreview';
import { TemplatePicker } from './TemplatePicker';
import { WeekendBasisField } from './WeekendFields';
import { WeekNumbersField } from './WeekNumbersField';

type RotationEditorProps = DraftProps & {
  /** The plan's versions as they would be saved. */
  previewRotations: Rotation[];
  /** The date from which the editor shows the result. */
  previewDate: LocalDate;
  startDateLabel: string;
};

/** The rotation editor of setup and Settings. It shows validation messages as the user edits. */
export function RotationEditor({
  draft,
  onChange,
  previewRotations,
  previewDate,
  startDateLabel,
}: RotationEditorProps): ReactElement {
  const { t } = useLocalization();
  const { cycle } = draft;
  const previewMonth = getYearMonth(previewDate);

  function setCycle(newCycle: RotationCycle): void {
    onChange({ ...draft, cycle: newCycle });
  }

  return (
    <>
      <TemplatePicker draft={draft} onChange={onChange} />
      <CycleFields draft={draft} startDateLabel={startDateLabel} onChange={onChange} />
      {'pattern' in cycle && (
        <NightGrid
          cycle={cycle}
          previewDate={previewDate}
          isAligned={draft.startDateOrigin === 'stored'}
          onChange={setCycle}
        />
      )}
      {canToggleWeekNumbers(cycle) && (
        <WeekNumbersField draft={draft} date={previewDate} onChange={onChange} />
      )}
      <MoreOptions isInitiallyOpen={hasRareOptions(draft)}>
        <ListCard>
          {'startParent' in cycle && (
            <WeekdayField
              label={t('rotation.handoverWeekday')}
              value={cycle.handoverWeekday}
              onChange={(handoverWeekday) => setCycle({ ...cycle, handoverWeekday })}
            />
          )}
          <TimeField
            label={t('rotation.handoverTime')}
            value={draft.handoverTime}
            onChange={(handoverTime) => onChange({ ...draft, handoverTime })}
            onClear={() => onChange({ ...draft, handoverTime: null })}
          />
        </ListCard>
        {cycle.type === 'monthly_weekends' && (
          <WeekendBasisField cycle={cycle} onChange={setCycle} />
        )}
      </MoreOptions>
      <RotationPreview
        key={previewMonth}
        rotations={previewRotations}
        cycle={cycle}
        initialMonth={previewMonth}
      />
    </>
  );
}
