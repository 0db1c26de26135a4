import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { MoreOptions } from '../../../components/MoreOptions';
import { ParentField } from '../../../components/ParentField';
import { DateField } from '../../../components/pickers/DateField';
import { TimeField } from '../../../components/pickers/TimeField';
import { useErrorMessage } from '../../../components/useErrorMessage';
import type { DayResolver, VisitRule } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { ChipField } from '../../../ui/ChipField';
import { ListCard } from '../../../ui/ListCard';

type VisitFieldsProps = { control: Control<VisitRule>; resolveRange: DayResolver };

export function VisitFields({ control, resolveRange }: VisitFieldsProps): ReactElement {
  const { t } = useLocalization();
  const getErrorMessage = useErrorMessage();
  const parent = useController({ control, name: 'parent' });
  const startDate = useController({ control, name: 'startDate', rules: { deps: ['endDate'] } });
  const endDate = useController({ control, name: 'endDate' });
  const intervalWeeks = useController({ control, name: 'intervalWeeks' });
  const startTime = useController({ control, name: 'startTime', rules: { deps: ['endTime'] } });
  const endTime = useController({ control, name: 'endTime' });
  const intervalOptions = [
    { value: 1, label: t('visits.form.weekly') },
    { value: 2, label: t('visits.form.everyOtherWeek') },
  ];

  return (
    <>
      <ListCard>
        <ParentField
          label={t('visits.form.parent')}
          value={parent.field.value}
          onChange={parent.field.onChange}
        />
        <DateField
          label={t('visits.form.startDate')}
          value={startDate.field.value}
          resolveRange={resolveRange}
          onChange={startDate.field.onChange}
        />
        <ChipField
          label={t('visits.form.interval')}
          options={intervalOptions}
          value={intervalWeeks.field.value}
          onChange={intervalWeeks.field.onChange}
        />
        <TimeField
          label={t('common.picker.startTime')}
          value={startTime.field.value}
          onChange={startTime.field.onChange}
        />
        <TimeField
          label={t('common.picker.endTime')}
          value={endTime.field.value}
          error={getErrorMessage(endTime.fieldState.error)}
          onChange={endTime.field.onChange}
        />
      </ListCard>
      <MoreOptions
        isInitiallyOpen={endDate.field.value !== null}
        hasError={endDate.fieldState.invalid}
      >
        <ListCard>
          <DateField
            label={t('common.picker.lastDay')}
            value={endDate.field.value}
            error={getErrorMessage(endDate.fieldState.error)}
            resolveRange={resolveRange}
            onChange={endDate.field.onChange}
            onClear={() => endDate.field.onChange(null)}
          />
        </ListCard>
      </MoreOptions>
    </>
  );
}
