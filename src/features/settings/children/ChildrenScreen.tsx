import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { NoChildState } from '../../../components/NoChildState';
import { StackScreen } from '../../../components/StackScreen';
import { getInitial } from '../../../domain/family/abbreviateNames';
import { listPlanSiblingNames } from '../../../domain/family/planSharing';
import type { Child } from '../../../domain/family/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { useFamily } from '../../../state/useFamily';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { joinLabels } from '../../../ui/joinTexts';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';

function ChildRow({ child }: { child: Child }): ReactElement {
  const { t, formatDate, formatList } = useLocalization();
  const navigation = useNavigation();
  const { children } = useFamily();
  const siblingNames = listPlanSiblingNames(children, child);

  const details: string[] = [];
  if (child.birthDate) {
    details.push(t('settings.children.born', { date: formatDate(child.birthDate, 'date') }));
  }
  if (siblingNames.length > 0) {
    details.push(t('settings.plan.shared', { names: formatList(siblingNames) }));
  } else if (children.length > 1) {
    details.push(t('settings.plan.own'));
  }

  return (
    <ListRow
      leading={<Avatar initials={getInitial(child.name)} />}
      title={child.name}
      subtitle={details.join('\n')}
      label={joinLabels(child.name, ...details)}
      onPress={() => navigation.navigate('ChildForm', { childId: child.id })}
    />
  );
}

export function ChildrenScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { children } = useFamily();

  return (
    <StackScreen title={t('settings.children.title')}>
      {children.length === 0 ? (
        <NoChildState />
      ) : (
        <>
          <Section footnote={t('settings.children.footnote')}>
            <ListCard>
              {children.map((child) => (
                <ChildRow key={child.id} child={child} />
              ))}
            </ListCard>
          </Section>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('common.child.add')}
            onPress={() => navigation.navigate('ChildForm')}
          />
        </>
      )}
    </StackScreen>
  );
}
