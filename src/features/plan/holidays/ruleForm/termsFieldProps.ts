import type { HolidayTerms } from '../../../../domain/plan/holidayRuleEdits';
import type { HolidayKind } from '../../../../domain/schedule/types';
import type { GetFieldError } from '../fields/useFieldErrors';

/** What each section of the rule form receives. */
export type TermsFieldProps = {
  kind: HolidayKind;
  terms: HolidayTerms;
  /** The year whose dates and parent the fields show. */
  year: number;
  /** Takes paths below `terms`. */
  getError: GetFieldError;
  onChange: (changes: Partial<HolidayTerms>) => void;
};
