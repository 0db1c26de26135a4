import type { ReactElement } from 'react';
import { ParentSwatch } from '../../../components/ParentSwatch';
import { PARENT_SLOTS } from '../../../domain/family/parentSlot';
import type { RotationCycle } from '../../../domain/schedule/types';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { useShareLabels } from './useShareLabels';

export function ShareLegend({ cycle }: { cycle: RotationCycle }): ReactElement {
  const labels = useShareLabels(cycle);
  return (
    <Row flexWrap="wrap" justifyContent="space-between" rowGap="xs">
      {PARENT_SLOTS.map((slot) => (
        <Row key={slot} flexShrink={1}>
          <ParentSwatch slot={slot} />
          <Text variant="secondary" color="text">
            {labels[slot]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
