import { getOtherParent, type ParentSlot } from '../family/parentSlot';
import type { HolidayAssignment } from '../schedule/types';

export type AssignmentMode = 'alternate' | 'fixed' | 'previous_night';

export function getAssignmentMode(assignment: HolidayAssignment): AssignmentMode {
  if (assignment === 'previous_night') return assignment;
  return assignment === 'A' || assignment === 'B' ? 'fixed' : 'alternate';
}

/** The assignment in `mode` that makes `parent` the first parent in `year`. */
export function createAssignment(
  mode: AssignmentMode,
  parent: ParentSlot,
  year: number,
): HolidayAssignment {
  switch (mode) {
    case 'previous_night':
      return mode;
    case 'fixed':
      return parent;
    case 'alternate':
      return `alternate_even_${year % 2 === 0 ? parent : getOtherParent(parent)}`;
  }
}

/** The first parent in `year`. Alternation follows the parity of `year`. */
export function getAssignedParent(
  assignment: Exclude<HolidayAssignment, 'previous_night'>,
  year: number,
): ParentSlot {
  if (assignment === 'A' || assignment === 'B') return assignment;
  const evenYearParent = assignment === 'alternate_even_A' ? 'A' : 'B';
  return year % 2 === 0 ? evenYearParent : getOtherParent(evenYearParent);
}
