import type { ParentProfiles } from '../../components/ParentsProvider';
import type { NewFamily } from '../../database/repositories/setupRepository';
import type { ChildFields, WriteContext } from '../../domain/family/types';
import { createPlan } from '../../domain/schedule/createPlan';
import type { Rotation } from '../../domain/schedule/types';

type SetupInput = { parents: ParentProfiles; child: ChildFields; rotation: Rotation };

export function createFamily(
  { parents, child, rotation }: SetupInput,
  context: WriteContext,
): NewFamily {
  const { createId, timestamp } = context;
  const plan = createPlan(rotation, context);
  return {
    parents: {
      A: { ...parents.A, id: createId(), slot: 'A' },
      B: { ...parents.B, id: createId(), slot: 'B' },
    },
    child: { ...child, id: createId(), planId: plan.id, createdAt: timestamp },
    plan,
  };
}
