import type { ReactElement } from 'react';
import { ParentField } from '../../../../components/ParentField';
import { DateField } from '../../../../components/pickers/DateField';
import { SelectField } from '../../../../components/pickers/SelectField';
import { useShortParentNames } from '../../../../components/useShortParentNames';
import { listYears } from '../../../../domain/dates/listYears';
import { getOtherParent } from '../../../../domain/family/parentSlot';
import { getExampleRange, getMonthDay } from '../../../../domain/holidays/fitDateRule';
import {
  createAssignment,
  getAssignedParent,
  getAssignmentMode,
} from '../../../../domain/holidays/holidayAssignment';
import {
  findSplitDate,
  getMiddleDate,
  listUnsplitYears,
} from '../../../../domain/holidays/splitDates';
import { useLocalization } from '../../../../i18n/useLocalization';
import { Banner } from '../../../../ui/Banner';
import { ListCard } from '../../../../ui/ListCard';
import { Section } from '../../../../ui/Section';
import type { TermsFieldProps } from './termsFieldProps';

const ASSIGNMENT_MODES = ['alternate', 'fixed', 'previous_night'] as const;
const SPLIT_TYPES = ['none', 'half', 'fixed_date', 'weekly'] as const;
const CHILDHOOD_YEAR_COUNT = 18;
const HINT_NAME_LENGTH = 20;

type SplitType = (typeof SPLIT_TYPES)[number];

export function SharingSection({
  kind,
  terms,
  year,
  getError,
  onChange,
}: TermsFieldProps): ReactElement {
  const { t } = useLocalization();
  const shortNames = useShortParentNames(HINT_NAME_LENGTH);
  const { assignment, split } = terms;
  const mode = getAssignmentMode(assignment);
  const parent = assignment === 'previous_night' ? null : getAssignedParent(assignment, year);
  const range = getExampleRange(terms.dateRule, year);
  const [unsplitYear] = listUnsplitYears(terms, listYears(year, CHILDHOOD_YEAR_COUNT));

  function isSplitOffered(type: SplitType): boolean {
    if (type === split?.type) return true;
    // A year's own Christmas dates hold one split, so they could not take over a weekly one.
    if (type === 'weekly') return kind !== 'christmas';
    // Easter moves by up to five weeks, so a fixed date would miss it in most years.
    return type !== 'fixed_date' || terms.dateRule.type !== 'easter';
  }

  function describeAlternation(): string {
    const evenYearParent = assignment === 'alternate_even_A' ? 'A' : 'B';
    return t('holidays.form.alternation', {
      evenName: shortNames[evenYearParent],
      oddName: shortNames[getOtherParent(evenYearParent)],
    });
  }

  function getQuestion(): string {
    const holiday = t(`holidays.inQuestion.${kind}`);
    if (mode === 'fixed')
      return t(split ? 'holidays.form.whoFirstAlways' : 'holidays.form.whoAlways', { holiday });
    return t(split ? 'holidays.form.whoFirstInYear' : 'holidays.form.whoInYear', { holiday, year });
  }

  function changeSplitType(type: SplitType): void {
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
            hint={mode === 'alternate' ? describeAlternation() : undefined}
            value={parent}
            onChange={(slot) => onChange({ assignment: createAssignment(mode, slot, year) })}
          />
        )}
        {terms.visitTimes === null && (
          <SelectField
            label={t('holidays.form.split')}
            options={SPLIT_TYPES.filter(isSplitOffered).map((value) => ({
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
      {unsplitYear !== undefined && getError('split') === undefined && (
        <Banner tone="warning" message={t('holidays.form.unsplitYear', { year: unsplitYear })} />
      )}
    </Section>
  );
}
