import { arktypeResolver } from '@hookform/resolvers/arktype';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ChildInputs } from '../../components/ChildInputs';
import { ParentsProvider, type ParentProfiles } from '../../components/ParentsProvider';
import { useFinalAction } from '../../components/useFinalAction';
import { insertFamily } from '../../database/repositories/setupRepository';
import { DEFAULT_PARENT_COLORS } from '../../domain/family/parentPalette';
import type { ChildFields } from '../../domain/family/types';
import {
  createDefaultDraft,
  findDraftViolation,
  toRotation,
} from '../../domain/rotation/rotationDraft';
import { childSchema, parentsSchema } from '../../domain/validation/familySchemas';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services';
import { useToday } from '../../state/useClock';
import { useWrite } from '../../state/useWrite';
import { createFamily } from './createFamily';
import { ParentsStep } from './ParentsStep';
import { RotationStep } from './RotationStep';
import { SetupStep } from './SetupStep';

/** Each step holds the validated values of the steps before it. */
type Progress =
  | { step: 'parents' }
  | { step: 'child'; parents: ParentProfiles }
  | { step: 'rotation'; parents: ParentProfiles; child: ChildFields };

const DEFAULT_PARENTS: ParentProfiles = {
  A: { name: '', color: DEFAULT_PARENT_COLORS.A },
  B: { name: '', color: DEFAULT_PARENT_COLORS.B },
};

/** Owns the input of all three steps, so that Back keeps it. Nothing is stored before the last. */
export function SetupScreen(): ReactElement {
  const { t } = useLocalization();
  const { playHaptic } = useServices();
  const today = useToday();
  const write = useWrite();
  const { runAction } = useFinalAction();
  const [progress, setProgress] = useState<Progress>({ step: 'parents' });
  const [draft, setDraft] = useState(() => createDefaultDraft(today));
  const parentsForm = useForm<ParentProfiles>({
    defaultValues: DEFAULT_PARENTS,
    resolver: arktypeResolver(parentsSchema),
  });
  const childForm = useForm<ChildFields>({
    defaultValues: { name: '', birthDate: null },
    resolver: arktypeResolver(childSchema),
  });

  function signalError(): void {
    playHaptic('error');
  }

  function saveFamily(parents: ParentProfiles, child: ChildFields): boolean {
    if (findDraftViolation(draft)) {
      signalError();
      return false;
    }
    const rotation = toRotation(draft, null);
    return write((database, context) =>
      insertFamily(database, createFamily({ parents, child, rotation }, context)),
    );
  }

  switch (progress.step) {
    case 'parents':
      return (
        <ParentsStep
          form={parentsForm}
          onContinue={parentsForm.handleSubmit(
            (parents) => setProgress({ step: 'child', parents }),
            signalError,
          )}
        />
      );
    case 'child':
      return (
        <SetupStep
          step={2}
          title={t('setup.child.title')}
          subtitle={t('setup.child.subtitle')}
          primaryAction={{
            label: t('setup.continue'),
            onPress: childForm.handleSubmit(
              (child) => setProgress({ ...progress, step: 'rotation', child }),
              signalError,
            ),
          }}
          onBack={() => setProgress({ step: 'parents' })}
        >
          <ChildInputs control={childForm.control} />
        </SetupStep>
      );
    case 'rotation':
      return (
        <ParentsProvider parents={progress.parents}>
          <RotationStep
            draft={draft}
            onChange={setDraft}
            onBack={() => setProgress({ step: 'child', parents: progress.parents })}
            onFinish={() => void runAction(() => saveFamily(progress.parents, progress.child))}
          />
        </ParentsProvider>
      );
  }
}
