import type { ReactElement } from 'react';
import { useParentLabels } from '../../components/ParentsProvider';
import { SelectField } from '../../components/pickers/SelectField';
import { REMINDER_TIME } from '../../documents/icalendar/buildICalendar';
import { PARENT_SLOTS } from '../../domain/family/parentSlot';
import { useLocalization } from '../../i18n/useLocalization';
import { ListCard } from '../../ui/ListCard';
import { SwitchRow } from '../../ui/SwitchRow';
import type { ExportFieldsProps, ExportSettings } from './exportSettings';

type SwitchName = Extract<keyof ExportSettings, `include${string}`>;

function listSwitches({ documentType, includeDeviations }: ExportSettings): SwitchName[] {
  switch (documentType) {
    case 'month':
      return includeDeviations
        ? ['includeLegend', 'includeDeviations', 'includeComments']
        : ['includeLegend', 'includeDeviations'];
    case 'year':
      return ['includeDeviations'];
    case 'report':
      return ['includeComments', 'includeNotes'];
    case 'icalendar':
      return ['includeReminders'];
    case 'csv':
      return [];
  }
}

function ParentChoice({ settings, onChange }: ExportFieldsProps): ReactElement {
  const { t } = useLocalization();
  const { names } = useParentLabels();
  return (
    <SelectField<ExportSettings['parent']>
      label={t('exporting.timeWith')}
      options={[
        { value: 'both', label: t('exporting.bothParents') },
        ...PARENT_SLOTS.map((slot) => ({ value: slot, label: names[slot] })),
      ]}
      value={settings.parent}
      onChange={(parent) => onChange({ parent })}
    />
  );
}

/** What the chosen document includes. Renders nothing for a document without such choices. */
export function ExportContentFields({
  settings,
  onChange,
}: ExportFieldsProps): ReactElement | null {
  const { t, formatTime } = useLocalization();
  const switchNames = listSwitches(settings);
  if (switchNames.length === 0) return null;

  function changeSwitch(name: SwitchName, isIncluded: boolean): void {
    const hidesComments = name === 'includeDeviations' && !isIncluded;
    onChange(
      hidesComments ? { includeDeviations: false, includeComments: false } : { [name]: isIncluded },
    );
  }

  const hints: Partial<Record<SwitchName, string>> = {
    includeDeviations: settings.includeDeviations ? undefined : t('exporting.planOnlyHint'),
    includeReminders: t('exporting.reminderHint', { time: formatTime(REMINDER_TIME) }),
  };
  return (
    <ListCard>
      {settings.documentType === 'icalendar' && (
        <ParentChoice settings={settings} onChange={onChange} />
      )}
      {switchNames.map((name) => (
        <SwitchRow
          key={name}
          label={t(`exporting.${name}`)}
          hint={hints[name]}
          value={settings[name]}
          onChange={(isIncluded) => changeSwitch(name, isIncluded)}
        />
      ))}
    </ListCard>
  );
}
