import { Children, isValidElement, type ReactElement } from 'react';
import { Box, type BoxProps } from './Box';
import { Card } from './Card';

/** A card of rows, with a divider between each two direct children. */
export function ListCard({ children, ...props }: BoxProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="none" gap="none" overflow="hidden" {...props}>
      {rows.map((row, index) => (
        <Box key={row.key} borderTopWidth={index === 0 ? 0 : 1} borderColor="border">
          {row}
        </Box>
      ))}
    </Card>
  );
}
