import type { ReactElement } from 'react';
import { MoreOptions } from '../../../components/MoreOptions';
import { TimeField } from '../../../components/pickers/TimeField';
import { WeekdayField } from '../../../components/pickers/WeekdayField';
import { getYearMonth } from '../../../domain/dates/months';
import type { LocalDate } from '../../../domain/dates/types';
import { findNextWeek53 } from '../../../domain/rotation/findNextWeek53';
import { hasRareOptions } from '../../../domain/rotation/rotationDraft';
import type { Rotation, RotationCycle } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { Banner } from '../../../ui/Banner';
import { ListCard } from '../../../ui/ListCard';
import { CycleFields } from './CycleFields';
import type { DraftProps } from './draftProps';
import { NightGrid } from './NightGrid';
import { RotationPreview } from './RotationPreview';
import { TemplatePicker } from './TemplatePicker';
import { WeekendBasisField } from './WeekendFields';

type RotationEditorProps = DraftProps & {
  /** The plan's versions as they would be saved. */
  previewRotations: Rotation[];
  /** The date from which the editor shows the result. */
  previewDate: LocalDate;
};

/** The rotation editor of setup and Settings. It shows validation messages as the user edits. */
export function RotationEditor({
  draft,
  onChange,
  previewRotations,
  previewDate,
}: RotationEditorProps): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const { cycle } = draft;
  const previewMonth = getYearMonth(previewDate);

  function setCycle(newCycle: RotationCycle): void {
    onChange({ ...draft, cycle: newCycle });
  }

  return (
    <>
      <TemplatePicker draft={draft} onChange={onChange} />
      <CycleFields draft={draft} onChange={onChange} />
      {'pattern' in cycle && (
        <NightGrid cycle={cycle} previewDate={previewDate} onChange={setCycle} />
      )}
      {cycle.type === 'week_parity' && (
        <Banner
          tone="info"
          message={t('rotation.week53', {
            dates: formatDateRange(findNextWeek53(previewDate, cycle.handoverWeekday), 'dateShort'),
          })}
        />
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
