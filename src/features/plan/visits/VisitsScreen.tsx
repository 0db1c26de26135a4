import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { useParentLabels } from '../../../components/ParentsProvider';
import { StackScreen } from '../../../components/StackScreen';
import type { StoredVisitRule } from '../../../domain/schedule/storedTypes';
import { useLocalization } from '../../../i18n/useLocalization';
import { usePlan } from '../../../state/useFamily';
import { useRequiredChild } from '../../../state/useSelectedChild';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { joinDetails } from '../../../ui/joinTexts';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { AffectedChildren } from '../AffectedChildren';
import { StatusSections } from '../StatusSections';
import { useRangeLabel } from '../useRangeLabel';
import { useVisitDescriber } from './useVisitDescriber';

function VisitRow({ visitRule }: { visitRule: StoredVisitRule }): ReactElement {
  const { formatTimeRange } = useLocalization();
  const navigation = useNavigation();
  const { names } = useParentLabels();
  const describeVisit = useVisitDescriber();
  const rangeLabel = useRangeLabel(visitRule);
  return (
    <ListRow
      leading={<ParentAvatar slot={visitRule.parent} />}
      overline={names[visitRule.parent]}
      title={describeVisit(visitRule)}
      subtitle={joinDetails(formatTimeRange(visitRule), rangeLabel)}
      onPress={() => navigation.navigate('VisitForm', { visitRuleId: visitRule.id })}
    />
  );
}

export function VisitsScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const plan = usePlan(useRequiredChild().planId);

  function addVisit(): void {
    navigation.navigate('VisitForm', {});
  }

  return (
    <StackScreen title={t('visits.title')}>
      <AffectedChildren planId={plan.id} />
      {plan.visitRules.length === 0 ? (
        <EmptyState
          icon={Clock}
          title={t('visits.empty.title')}
          message={t('visits.empty.message')}
        >
          <Button label={t('visits.add')} onPress={addVisit} />
        </EmptyState>
      ) : (
        <>
          <StatusSections
            versions={plan.visitRules}
            renderVersions={(visitRules) => (
              <ListCard>
                {visitRules.map((visitRule) => (
                  <VisitRow key={visitRule.id} visitRule={visitRule} />
                ))}
              </ListCard>
            )}
          />
          <Section footnote={t('visits.footer')}>
            <Button variant="secondary" icon={Plus} label={t('visits.add')} onPress={addVisit} />
          </Section>
        </>
      )}
    </StackScreen>
  );
}
