import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useHolidaySummaries } from '../../components/useHolidaySummaries';
import { listNamesOnPlan } from '../../domain/family/planSharing';
import { shortenChildNames } from '../../domain/family/shortenChildNames';
import { findVersionOn, getVersionStatus } from '../../domain/plan/rotationVersions';
import { getCycleName } from '../../domain/rotation/templates';
import { useLocalization } from '../../i18n/useLocalization';
import { useToday } from '../../state/useClock';
import { useFamily, usePlan } from '../../state/useFamily';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { SettingsRow } from './SettingsRow';

export function PlanSection({ planId }: { planId: string }): ReactElement {
  const { t, formatList } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const { children } = useFamily();
  const plan = usePlan(planId);
  const holidaySummaries = useHolidaySummaries(planId);
  const rotation = findVersionOn(plan, today)?.rotation;
  const visitRules = plan.visitRules.filter((rule) => getVersionStatus(rule, today) !== 'past');
  const names = formatList(listNamesOnPlan(shortenChildNames(children), planId));

  return (
    <Section title={t('settings.sections.plan', { names })}>
      <ListCard>
        <SettingsRow
          icon={Repeat}
          title={t('rotation.title')}
          summary={rotation ? t(`rotation.names.${getCycleName(rotation)}`) : t('common.notSet')}
          onPress={() => navigation.navigate('Rotation')}
        />
        <SettingsRow
          icon={Sun}
          title={t('holidays.title')}
          summary={holidaySummaries.holidays}
          onPress={() => navigation.navigate('Holidays')}
        />
        <SettingsRow
          icon={Gift}
          title={t('holidays.christmasByYear')}
          summary={holidaySummaries.christmas}
          onPress={() => navigation.navigate('ChristmasYears')}
        />
        <SettingsRow
          icon={Clock}
          title={t('visits.title')}
          summary={
            visitRules.length === 0
              ? t('settings.visits.none')
              : t('settings.visits.count', { count: visitRules.length })
          }
          onPress={() => navigation.navigate('Visits')}
        />
      </ListCard>
    </Section>
  );
}
