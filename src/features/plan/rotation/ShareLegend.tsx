import type { ReactElement } from 'react';
import { PARENT_SLOTS } from '../../../domain/family/parentSlot';
import type { RotationCycle } from '../../../domain/schedule/types';
import { Box } from '../../../ui/Box';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { getParentToken } from '../../../ui/theme';
import { useShareLabels } from './useShareLabels';

export function ShareLegend({ cycle }: { cycle: RotationCycle }): ReactElement {
  const labels = useShareLabels(cycle);
  return (
    <Row flexWrap="wrap" justifyContent="space-between" rowGap="xs">
      {PARENT_SLOTS.map((slot) => (
        <Row key={slot} flexShrink={1}>
          <Box width={14} height={14} borderRadius="small" backgroundColor={getParentToken(slot)} />
          <Text variant="secondary" color="text">
            {labels[slot]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
