import { abbreviateNames } from '../domain/family/abbreviateNames';
import type { ParentSlot } from '../domain/family/parentSlot';
import type { Parents } from '../domain/family/types';

/** Without `maxLength` the names are complete, and get a suffix only when they are equal. */
export function getParentNames(parents: Parents, maxLength = Infinity): Record<ParentSlot, string> {
  return abbreviateNames({ A: parents.A.name, B: parents.B.name }, maxLength);
}
