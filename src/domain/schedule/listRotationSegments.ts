import { toEpochDay } from '../dates/epochDay';
import type { EpochRange } from '../dates/epochRange';
import type { EpochDay } from '../dates/types';
import type { Rotation } from './types';

export type RotationSegment = EpochRange & { rotation: Rotation };

function getFirstValidDay(rotation: Rotation): EpochDay {
  return rotation.validFrom === null ? -Infinity : toEpochDay(rotation.validFrom);
}

/** The rotation versions in force within `range`, clipped to it and in date order. */
export function listRotationSegments(rotations: Rotation[], range: EpochRange): RotationSegment[] {
  const versions = rotations
    .map((rotation) => ({ rotation, firstDay: getFirstValidDay(rotation) }))
    .sort((first, second) => first.firstDay - second.firstDay);
  return versions
    .map(({ rotation, firstDay }, index) => {
      const nextFirstDay = versions[index + 1]?.firstDay ?? Infinity;
      return {
        rotation,
        startDay: Math.max(firstDay, range.startDay),
        endDay: Math.min(nextFirstDay - 1, range.endDay),
      };
    })
    .filter((segment) => segment.startDay <= segment.endDay);
}
