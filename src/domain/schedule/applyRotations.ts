import { type DayWindow, sliceDays } from './dayWindow';
import { listCycleParents } from './listCycleParents';
import { listRotationSegments } from './listRotationSegments';
import type { DaySource, Rotation } from './types';

export function applyRotations(dayWindow: DayWindow, rotations: Rotation[]): void {
  for (const segment of listRotationSegments(rotations, dayWindow)) {
    const { rotation } = segment;
    const source: DaySource = { type: 'rotation', rotation };
    const parents = listCycleParents(rotation, segment);
    sliceDays(dayWindow, segment).forEach((day, index) => {
      day.plannedParent = day.effectiveParent = parents[index] ?? null;
      day.handoverTime = rotation.handoverTime;
      day.source = source;
    });
  }
}
