import { addDays } from '../dates/localDate';
import { getTimestampDate } from '../dates/timestamp';
import type { LocalDate, Timestamp } from '../dates/types';
import type { StoredPlan, StoredRotation } from '../schedule/storedTypes';

/** Both ends are included. A null end is unbounded. */
export type OpenDateRange = { startDate: LocalDate | null; endDate: LocalDate | null };

export type RotationVersion = OpenDateRange & { rotation: StoredRotation };

export type VersionStatus = 'past' | 'current' | 'future';

export function listRotationVersions({ rotations }: StoredPlan): RotationVersion[] {
  return rotations.map((rotation, index) => {
    const nextValidFrom = rotations[index + 1]?.validFrom;
    const endDate = nextValidFrom ? addDays(nextValidFrom, -1) : null;
    return { rotation, startDate: rotation.validFrom, endDate };
  });
}

export function getRotationVersion(plan: StoredPlan, rotationId: string): RotationVersion {
  const version = listRotationVersions(plan).find(({ rotation }) => rotation.id === rotationId);
  if (!version) throw new Error(`rotationId ${rotationId} is not in plan ${plan.id}`);
  return version;
}

export function getVersionStatus(range: OpenDateRange, date: LocalDate): VersionStatus {
  if (range.startDate !== null && range.startDate > date) return 'future';
  if (range.endDate !== null && range.endDate < date) return 'past';
  return 'current';
}

/** `rows` holds the edited row and its plan. `range` holds the dates that the row covers. */
export function isEditedInPlaceByDefault(
  rows: { createdAt: Timestamp }[],
  range: OpenDateRange,
  today: LocalDate,
): boolean {
  const isCreatedToday = rows.some((row) => getTimestampDate(row.createdAt) === today);
  return isCreatedToday || getVersionStatus(range, today) !== 'current';
}

/** The date in `range` that is nearest to `date`. */
export function clampDate(date: LocalDate, { startDate, endDate }: OpenDateRange): LocalDate {
  if (startDate !== null && date < startDate) return startDate;
  return endDate !== null && date > endDate ? endDate : date;
}

/** Undefined only for a plan with no rotation. */
export function findVersionOn(plan: StoredPlan, date: LocalDate): RotationVersion | undefined {
  return listRotationVersions(plan).find(
    (version) => getVersionStatus(version, date) === 'current',
  );
}
