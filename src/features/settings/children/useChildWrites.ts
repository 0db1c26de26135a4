import isEqual from 'fast-deep-equal';
import { usePlanChangeWrite } from '../../../components/usePlanWrite';
import { insertChild, updateChild } from '../../../database/repositories/childRepository';
import type { Child, ChildFields } from '../../../domain/family/types';
import { getChildPlan, type PlanChoice } from '../../../domain/plan/getChildPlan';
import type { StoredPlan } from '../../../domain/schedule/storedTypes';
import { useWrite } from '../../../state/useWrite';

type ChildWrites = {
  addChild: (fields: ChildFields, choice: PlanChoice) => boolean;
  /** `child` has the edited fields, and `oldPlan` is the plan that it has now. */
  moveChild: (child: Child, oldPlan: StoredPlan, choice: PlanChoice) => Promise<boolean>;
  editChild: (child: Child, fields: ChildFields) => boolean;
};

export function useChildWrites(): ChildWrites {
  const write = useWrite();
  const writePlanChange = usePlanChangeWrite();

  return {
    addChild: (fields, choice) =>
      write((database, context) => {
        const plan = getChildPlan(choice, context);
        const id = context.createId();
        const child = { ...fields, id, planId: plan.id, createdAt: context.timestamp };
        insertChild(database, child, choice.type === 'existing' ? null : plan);
      }),

    moveChild: (child, oldPlan, choice) =>
      writePlanChange((context) => {
        const newPlan = getChildPlan(choice, context);
        const movedChild = { ...child, planId: newPlan.id };
        return {
          oldPlan,
          newPlan,
          children: [child],
          storeChange: (database) =>
            updateChild(database, movedChild, choice.type === 'existing' ? null : newPlan),
        };
      }),

    editChild: (child, fields) => {
      const editedChild = { ...child, ...fields };
      return isEqual(editedChild, child) || write((database) => updateChild(database, editedChild));
    },
  };
}
