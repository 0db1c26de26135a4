import { useNavigation } from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import Info from 'lucide-react-native/icons/info';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ChildPicker } from '../../components/ChildPicker';
import { ParentAvatar } from '../../components/ParentAvatar';
import { useParentLabels } from '../../components/ParentsProvider';
import { TabScreen } from '../../components/TabScreen';
import { useLocalization } from '../../i18n/useLocalization';
import { useFamily } from '../../state/useFamily';
import { useSelectedChild } from '../../state/useSelectedChild';
import { ListCard } from '../../ui/ListCard';
import { Row } from '../../ui/Row';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { DataSection } from './DataSection';
import { PlanSection } from './PlanSection';
import { SettingsRow } from './SettingsRow';
import { usePreferenceSummary } from './usePreferenceOptions';

function FamilySection(): ReactElement {
  const { t, formatList } = useLocalization();
  const navigation = useNavigation();
  const { names } = useParentLabels();
  const { children } = useFamily();
  const hasChildren = children.length > 0;
  return (
    <Section title={t('settings.sections.family')}>
      <ListCard>
        <SettingsRow
          icon={Users}
          title={t('settings.parents.title')}
          summary={formatList([names.A, names.B])}
          trailing={
            <Row gap="xs">
              <ParentAvatar slot="A" size={26} />
              <ParentAvatar slot="B" size={26} />
            </Row>
          }
          onPress={() => navigation.navigate('Parents')}
        />
        <SettingsRow
          icon={Baby}
          title={t('settings.children.title')}
          summary={
            hasChildren ? formatList(children.map(({ name }) => name)) : t('common.child.add')
          }
          onPress={() => navigation.navigate(hasChildren ? 'Children' : 'ChildForm')}
        />
      </ListCard>
    </Section>
  );
}

function AppSection(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const preferenceSummary = usePreferenceSummary();
  return (
    <Section title={t('settings.sections.app')}>
      <ListCard>
        <SettingsRow
          icon={SlidersHorizontal}
          title={t('settings.preferences.title')}
          summary={preferenceSummary}
          onPress={() => navigation.navigate('Preferences')}
        />
        <SettingsRow
          icon={Info}
          title={t('settings.about.title')}
          summary={t('settings.about.summary')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Section>
  );
}

export function SettingsTab(): ReactElement {
  const { t } = useLocalization();
  const child = useSelectedChild();
  return (
    <TabScreen title={t('common.tabs.settings')} actions={<ChildPicker />}>
      <ScrollBody>
        <FamilySection />
        {child && <PlanSection planId={child.planId} />}
        <DataSection hasChild={child !== null} />
        <AppSection />
      </ScrollBody>
    </TabScreen>
  );
}
