import type { ReactElement } from 'react';
import { ParentField } from '../../../../components/ParentField';
import { useParentLabels } from '../../../../components/ParentsProvider';
import { DateField } from '../../../../components/pickers/DateField';
import { SelectField } from '../../../../components/pickers/SelectField';
import { getOtherParent } from '../../../../domain/family/parentSlot';
import { getExampleRange, getMonthDay } from '../../../../domain/holidays/fitDateRule';
import {
  createAssignment,
  getAssignedParent,
  getAssignmentMode,
} from '../../../../domain/holidays/holidayAssignment';
import { findSplitDate, getMiddleDate } from '../../../../domain/holidays/splitDates';
import { useLocalization } from '../../../../i18n/useLocalization';
import { ListCard } from '../../../../ui/ListCard';
import { Section } from '../../../../ui/Section';
import type { TermsFieldProps } from './termsFieldProps';

const ASSIGNMENT_MODES = ['alternate', 'fixed', 'previous_night'] as const;
const SPLIT_TYPES = ['none', 'half', 'fixed_date', 'weekly'] as const;

export function SharingSection({
  kind,
  terms,
  year,
  getError,
  onChange,
}: TermsFieldProps): ReactElement {
  const { t } = useLocalization();
  const { names } = useParentLabels();
  const { assignment, split } = terms;
  const mode = getAssignmentMode(assignment);
  const parent = assignment === 'previous_night' ? null : getAssignedParent(assignment, year);
  const range = getExampleRange(terms.dateRule, year);
  // A year's own Christmas dates hold one split, so they could not take over a weekly one.
  const splitTypes = SPLIT_TYPES.filter((type) => type !== 'weekly' || kind !== 'christmas');

  function getQuestion(): string {
    const holiday = t(`holidays.inQuestion.${kind}`);
    if (mode === 'fixed')
      return t(split ? 'holidays.form.whoFirstAlways' : 'holidays.form.whoAlways', { holiday });
    return t(split ? 'holidays.form.whoFirstInYear' : 'holidays.form.whoInYear', { holiday, year });
  }

  function changeSplitType(type: (typeof SPLIT_TYPES)[number]): void {
    if (type === split?.type) return;
    if (type === 'fixed_date')
      onChange({ split: { type, monthDay: getMonthDay(getMiddleDate(range)) } });
    else onChange({ split: type === 'none' ? null : { type } });
  }

  return (
    <Section title={t('holidays.form.who')}>
      <ListCard>
        <SelectField
          label={t('holidays.form.mode')}
          hint={mode === 'previous_night' ? t('holidays.form.modeHints.previous_night') : undefined}
          options={ASSIGNMENT_MODES.map((value) => ({
            value,
            label: t(`holidays.form.modes.${value}`),
            hint: t(`holidays.form.modeHints.${value}`),
          }))}
          value={mode}
          onChange={(selected) =>
            onChange({ assignment: createAssignment(selected, parent ?? 'A', year) })
          }
        />
        {parent !== null && (
          <ParentField
            label={getQuestion()}
            hint={
              mode === 'alternate'
                ? t('holidays.form.nextYear', {
                    name: names[getOtherParent(parent)],
                    year: year + 1,
                  })
                : undefined
            }
            value={parent}
            onChange={(slot) => onChange({ assignment: createAssignment(mode, slot, year) })}
          />
        )}
        {terms.visitTimes === null && (
          <SelectField
            label={t('holidays.form.split')}
            options={splitTypes.map((value) => ({
              value,
              label: t(`holidays.form.splits.${value}`),
              hint: t(`holidays.form.splitExamples.${value}`),
            }))}
            value={split?.type ?? 'none'}
            onChange={changeSplitType}
          />
        )}
        {split?.type === 'fixed_date' && (
          <DateField
            label={t('holidays.form.splitDate')}
            error={getError('split')}
            dateStyle="dayMonth"
            value={findSplitDate(range, split.monthDay)}
            onChange={(date) => onChange({ split: { ...split, monthDay: getMonthDay(date) } })}
          />
        )}
      </ListCard>
    </Section>
  );
}
