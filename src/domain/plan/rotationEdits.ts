import isEqual from 'fast-deep-equal';
import { MIN_DATE } from '../dates/localDate';
import type { LocalDate } from '../dates/types';
import { createStored, updateStored } from '../family/stored';
import type { WriteContext } from '../family/types';
import type { StoredPlan, StoredRotation } from '../schedule/storedTypes';
import type { Rotation } from '../schedule/types';
import { RuleViolationError, type ValidationCode } from '../validation/validationCode';
import { getStoredFields } from './getStoredFields';
import {
  findVersionOn,
  getRotationVersion,
  getVersionStatus,
  isEditedInPlaceByDefault,
} from './rotationVersions';

export type RotationEdit = {
  /** The opened version, or null to add one. */
  rotationId: string | null;
  rotation: Rotation;
  /** The first date of a new version, or null to store `rotation` with its own `validFrom`. */
  appliesFrom: LocalDate | null;
};

function sortRotations<Row extends Rotation>(rotations: Row[]): Row[] {
  return [...rotations].sort((first, second) =>
    (first.validFrom ?? '') < (second.validFrom ?? '') ? -1 : 1,
  );
}

function replaceRotations(plan: StoredPlan, rotations: StoredRotation[]): StoredPlan {
  return { ...plan, rotations: sortRotations(rotations) };
}

/** Null means in place. `startDate` is the start date in the form. */
export function getDefaultRotationAppliesFrom(
  plan: StoredPlan,
  rotationId: string | null,
  startDate: LocalDate,
  today: LocalDate,
): LocalDate | null {
  const firstDate = startDate > today ? startDate : today;
  if (rotationId === null) return plan.rotations.length === 0 ? null : firstDate;

  const version = getRotationVersion(plan, rotationId);
  return isEditedInPlaceByDefault([plan, version.rotation], version, today) ? null : firstDate;
}

/** The cross-row rule that `edit` breaks, or null. */
export function findRotationEditViolation(
  plan: StoredPlan,
  { rotationId, rotation, appliesFrom }: RotationEdit,
): ValidationCode | null {
  const validFrom = appliesFrom ?? rotation.validFrom;
  if (plan.rotations.some((other) => other.id !== rotationId && other.validFrom === validFrom)) {
    return 'rotationStartTaken';
  }
  if (rotationId === null || appliesFrom === null) return null;

  const status = getVersionStatus(getRotationVersion(plan, rotationId), appliesFrom);
  return status === 'current' ? null : 'appliesFromOutsideVersion';
}

/** The version that `edit` updates or divides. Undefined for a plan with no rotation. */
function findOpenedRotation(plan: StoredPlan, edit: RotationEdit): StoredRotation | undefined {
  if (edit.rotationId !== null) return getRotationVersion(plan, edit.rotationId).rotation;
  return findVersionOn(plan, edit.appliesFrom ?? edit.rotation.validFrom ?? MIN_DATE)?.rotation;
}

/** Returns `plan` itself when the edit changes nothing. */
export function applyRotationEdit(
  plan: StoredPlan,
  edit: RotationEdit,
  context: WriteContext,
): StoredPlan {
  const rotation = { ...edit.rotation, validFrom: edit.appliesFrom ?? edit.rotation.validFrom };
  const violation = findRotationEditViolation(plan, edit);
  if (violation) {
    throw new RuleViolationError(violation, `validFrom ${rotation.validFrom} breaks ${violation}`);
  }

  const opened = findOpenedRotation(plan, edit);
  if (!opened)
    return replaceRotations(plan, [createStored({ ...rotation, validFrom: null }, context)]);

  const isInPlace =
    edit.rotationId !== null &&
    (edit.appliesFrom === null || edit.appliesFrom === opened.validFrom);
  const comparedRotation = isInPlace ? rotation : { ...rotation, validFrom: opened.validFrom };
  if (isEqual(comparedRotation, getStoredFields(opened))) return plan;
  if (!isInPlace)
    return replaceRotations(plan, [...plan.rotations, createStored(rotation, context)]);

  const otherRotations = plan.rotations.filter((other) => other !== opened);
  return replaceRotations(plan, [...otherRotations, updateStored(opened, rotation, context)]);
}

/** The previous version takes over the dates, or the next one for the first. The only one stays. */
export function removeRotation(
  plan: StoredPlan,
  rotationId: string,
  context: WriteContext,
): StoredPlan {
  const [first, ...later] = plan.rotations.filter((rotation) => rotation.id !== rotationId);
  if (!first) return plan;
  if (first.validFrom === null) return { ...plan, rotations: [first, ...later] };
  const extended = updateStored(first, { ...first, validFrom: null }, context);
  return { ...plan, rotations: [extended, ...later] };
}

/** The versions that `edit` would give, for a preview. `edit` may break a cross-row rule. */
export function previewRotationEdit(plan: StoredPlan, edit: RotationEdit): Rotation[] {
  const validFrom = edit.appliesFrom ?? edit.rotation.validFrom;
  const replacedId = edit.appliesFrom === null ? edit.rotationId : null;
  const keptRotations = plan.rotations.filter(
    (other) => other.id !== replacedId && other.validFrom !== validFrom,
  );
  return sortRotations([...keptRotations, { ...edit.rotation, validFrom }]);
}
