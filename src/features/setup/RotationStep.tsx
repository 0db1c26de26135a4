import type { ReactElement } from 'react';
import { useParentLabels } from '../../components/ParentsProvider';
import { ParentSwatch } from '../../components/ParentSwatch';
import { getDayRange } from '../../domain/dates/dateRange';
import { findDraftViolation, toRotation } from '../../domain/rotation/rotationDraft';
import { resolveRotationDays } from '../../domain/schedule/resolveRotationDays';
import { useLocalization } from '../../i18n/useLocalization';
import { useToday } from '../../state/useClock';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { DraftProps } from '../plan/rotation/draftProps';
import { RotationEditor } from '../plan/rotation/RotationEditor';
import { SetupStep } from './SetupStep';

type RotationStepProps = DraftProps & {
  onBack: () => void;
  onFinish: () => void;
};

export function RotationStep({
  draft,
  onChange,
  onBack,
  onFinish,
}: RotationStepProps): ReactElement {
  const { t } = useLocalization();
  const { names } = useParentLabels();
  const today = useToday();
  const rotations = [toRotation(draft, null)];
  const [tonight] = resolveRotationDays(rotations, getDayRange(today));
  const parent = tonight?.plannedParent;

  const summary = parent && (
    <Row justifyContent="center" paddingBottom="s">
      <ParentSwatch slot={parent} />
      <Text variant="secondary" color="text" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {t('setup.rotation.tonight', { name: names[parent] })}
      </Text>
    </Row>
  );

  return (
    <SetupStep
      step={3}
      title={t('setup.rotation.title')}
      subtitle={t('setup.rotation.subtitle')}
      summary={summary}
      error={findDraftViolation(draft) ? t('common.checkFields') : undefined}
      primaryAction={{ label: t('setup.rotation.finish'), onPress: onFinish }}
      onBack={onBack}
    >
      <RotationEditor
        draft={draft}
        onChange={onChange}
        previewRotations={rotations}
        previewDate={draft.chosenDate > today ? draft.chosenDate : today}
        startDateLabel={t('rotation.starts')}
      />
    </SetupStep>
  );
}
