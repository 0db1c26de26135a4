import type { ReactElement, ReactNode } from 'react';
import { Box } from '../../ui/Box';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** `children` is the sample of the mark that `label` explains. */
export function LegendItem({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="xs" flexShrink={1}>
      <Box aria-hidden marginRight="xxs">
        {children}
      </Box>
      <Text variant="caption">{label}</Text>
    </Row>
  );
}
