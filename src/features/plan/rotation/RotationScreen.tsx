import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StackScreen } from '../../../components/StackScreen';
import { getYearMonth } from '../../../domain/dates/months';
import { listRotationVersions } from '../../../domain/plan/rotationVersions';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { usePlan } from '../../../state/useFamily';
import { useRequiredChild } from '../../../state/useSelectedChild';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Section } from '../../../ui/Section';
import { AffectedChildren } from '../AffectedChildren';
import { StatusSections } from '../StatusSections';
import { RotationPreview } from './RotationPreview';
import { VersionCard } from './VersionCard';

export function RotationScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const plan = usePlan(useRequiredChild().planId);

  function openForm(rotationId?: string): void {
    navigation.navigate('RotationForm', { rotationId });
  }

  return (
    <StackScreen title={t('rotation.title')}>
      <AffectedChildren planId={plan.id} />
      {plan.rotations.length === 0 ? (
        <EmptyState
          icon={Repeat}
          title={t('rotation.empty.title')}
          message={t('rotation.empty.message')}
        >
          <Button label={t('rotation.empty.action')} onPress={() => openForm()} />
        </EmptyState>
      ) : (
        <>
          <StatusSections
            versions={listRotationVersions(plan)}
            renderVersions={(versions) =>
              versions.map((version) => (
                <VersionCard
                  key={version.rotation.id}
                  version={version}
                  onPress={() => openForm(version.rotation.id)}
                />
              ))
            }
          />
          <Section footnote={t('rotation.versions.footer')}>
            <Button
              variant="secondary"
              icon={CalendarPlus}
              label={t('rotation.versions.add')}
              onPress={() => openForm()}
            />
          </Section>
          <RotationPreview rotations={plan.rotations} initialMonth={getYearMonth(today)} />
        </>
      )}
    </StackScreen>
  );
}
