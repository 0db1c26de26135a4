import type { ReactElement } from 'react';
import { TimeField } from '../../../../components/pickers/TimeField';
import { DEFAULT_VISIT_TIMES } from '../../../../domain/holidays/defaultTerms';
import { useLocalization } from '../../../../i18n/useLocalization';
import { ListCard } from '../../../../ui/ListCard';
import { SwitchRow } from '../../../../ui/SwitchRow';
import type { TermsFieldProps } from './termsFieldProps';

export function DaytimeFields({ terms, getError, onChange }: TermsFieldProps): ReactElement {
  const { t } = useLocalization();
  const { visitTimes } = terms;
  return (
    <ListCard>
      <SwitchRow
        label={t('holidays.form.daytime')}
        hint={t('holidays.form.daytimeHint')}
        value={visitTimes !== null}
        onChange={(isDaytime) =>
          onChange({ visitTimes: isDaytime ? DEFAULT_VISIT_TIMES : null, split: null })
        }
      />
      {visitTimes && (
        <TimeField
          label={t('common.picker.startTime')}
          error={getError('visitTimes.startTime')}
          value={visitTimes.startTime}
          onChange={(startTime) => onChange({ visitTimes: { ...visitTimes, startTime } })}
        />
      )}
      {visitTimes && (
        <TimeField
          label={t('common.picker.endTime')}
          error={getError('visitTimes.endTime')}
          value={visitTimes.endTime}
          onChange={(endTime) => onChange({ visitTimes: { ...visitTimes, endTime } })}
        />
      )}
    </ListCard>
  );
}
