import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/useLocalization';
import { useFamily, usePlanChildren } from '../../state/useFamily';
import { Banner } from '../../ui/Banner';

/** Names the children on the plan. Renders nothing in a family with one child. */
export function AffectedChildren({ planId }: { planId: string }): ReactElement | null {
  const { t, formatList } = useLocalization();
  const { children } = useFamily();
  const names = usePlanChildren(planId).map((child) => child.name);
  if (children.length < 2) return null;
  const message = t('rotation.affects', { names: formatList(names) });
  return <Banner tone="info" icon={Users} message={message} />;
}
