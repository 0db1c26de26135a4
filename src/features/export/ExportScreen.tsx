import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Share from 'lucide-react-native/icons/share';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../components/StackScreen';
import { useLocalization } from '../../i18n/useLocalization';
import { useFamily } from '../../state/useFamily';
import { useSelectedChild } from '../../state/useSelectedChild';
import { ExportForm } from './ExportForm';
import type { ExportParams } from './exportSettings';

export function ExportScreen({ route }: StaticScreenProps<ExportParams | undefined>): ReactElement {
  const { t } = useLocalization();
  const { parents } = useFamily();
  const child = useSelectedChild();
  if (!parents || !child) {
    return (
      <StackScreen title={t('exporting.title')}>
        <EmptyState icon={Share} title={t('common.child.noneTitle')} />
      </StackScreen>
    );
  }
  return <ExportForm params={route.params ?? {}} parents={parents} initialChild={child} />;
}
