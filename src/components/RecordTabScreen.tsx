import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import type { Child } from '../domain/family/types';
import { useSelectedChild } from '../state/useSelectedChild';
import { IconButton } from '../ui/IconButton';
import { ChildPicker } from './ChildPicker';
import { NoChildState } from './NoChildState';
import { TabScreen } from './TabScreen';

type RecordTabScreenProps = {
  title: string;
  addAction: { label: string; onPress: () => void };
  renderList: (child: Child) => ReactNode;
};

/** The frame of a tab that lists the selected child's deviations or notes. */
export function RecordTabScreen({
  title,
  addAction,
  renderList,
}: RecordTabScreenProps): ReactElement {
  const child = useSelectedChild();
  const actions = (
    <>
      <ChildPicker />
      <IconButton icon={Plus} variant="primary" {...addAction} />
    </>
  );

  return (
    <TabScreen title={title} actions={child && actions}>
      {child ? renderList(child) : <NoChildState />}
    </TabScreen>
  );
}
