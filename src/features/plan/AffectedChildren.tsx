import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { listNamesOnPlan } from '../../domain/family/planSharing';
import { shortenChildNames } from '../../domain/family/shortenChildNames';
import { useLocalization } from '../../i18n/useLocalization';
import { useFamily } from '../../state/useFamily';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** Names the children on the plan. Renders nothing in a family with one child. */
export function AffectedChildren({ planId }: { planId: string }): ReactElement | null {
  const { t, formatList } = useLocalization();
  const { children } = useFamily();
  const names = listNamesOnPlan(shortenChildNames(children), planId);
  if (children.length < 2) return null;
  return (
    <Row paddingHorizontal="xs">
      <Icon icon={Users} size={16} color="textMuted" />
      <Text variant="secondary">{t('rotation.affects', { names: formatList(names) })}</Text>
    </Row>
  );
}
