import type { RotationDraft } from '../../../domain/rotation/rotationDraft';
import type { RotationCycle } from '../../../domain/schedule/types';

export type DraftProps = { draft: RotationDraft; onChange: (draft: RotationDraft) => void };

export type CycleProps<Cycle extends RotationCycle> = {
  cycle: Cycle;
  onChange: (cycle: RotationCycle) => void;
};
