import type { ReactElement } from 'react';
import { MonthField } from '../../components/pickers/MonthField';
import { PickerField } from '../../components/pickers/PickerField';
import { YearPicker } from '../../components/pickers/YearPicker';
import { Sheet } from '../../components/Sheet';
import type { YearMonth } from '../../domain/dates/types';
import { useLocalization } from '../../i18n/useLocalization';
import { ListCard } from '../../ui/ListCard';
import { DateRangeFields } from './DateRangeFields';
import type { ExportFieldsProps } from './exportSettings';

type ExportPeriodFieldsProps = ExportFieldsProps & { error: string | undefined };

function MonthRangeFields({ settings, error, onChange }: ExportPeriodFieldsProps): ReactElement {
  const { t } = useLocalization();
  const { startMonth, endMonth } = settings;

  function changeStartMonth(month: YearMonth): void {
    onChange({ startMonth: month, endMonth: month > endMonth ? month : endMonth });
  }

  return (
    <ListCard>
      <MonthField label={t('common.picker.from')} value={startMonth} onChange={changeStartMonth} />
      <MonthField
        label={t('common.picker.to')}
        value={endMonth}
        error={error}
        onChange={(month) => onChange({ endMonth: month })}
      />
    </ListCard>
  );
}

function YearField({ settings, onChange }: ExportFieldsProps): ReactElement {
  const { t } = useLocalization();
  const label = t('exporting.year');
  return (
    <ListCard>
      <PickerField
        label={label}
        valueText={String(settings.year)}
        renderSheet={(closeSheet) => (
          <Sheet title={label} onClose={closeSheet}>
            <YearPicker
              value={settings.year}
              onChange={(year) => {
                onChange({ year });
                closeSheet();
              }}
            />
          </Sheet>
        )}
      />
    </ListCard>
  );
}

export function ExportPeriodFields({
  settings,
  error,
  onChange,
}: ExportPeriodFieldsProps): ReactElement {
  switch (settings.documentType) {
    case 'month':
      return <MonthRangeFields settings={settings} error={error} onChange={onChange} />;
    case 'year':
      return <YearField settings={settings} onChange={onChange} />;
    case 'icalendar':
      return (
        <DateRangeFields
          presets={['next12Months', 'thisYear']}
          value={settings.icalendarRange}
          error={error}
          onChange={(icalendarRange) => onChange({ icalendarRange })}
        />
      );
    case 'report':
    case 'csv':
      return (
        <DateRangeFields
          presets={['thisYear', 'yearToDate', 'lastYear']}
          value={settings.recordRange}
          error={error}
          onChange={(recordRange) => onChange({ recordRange })}
        />
      );
  }
}
