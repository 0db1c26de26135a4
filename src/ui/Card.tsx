import type { ReactElement } from 'react';
import { Box, type BoxProps } from './Box';

export function Card(props: BoxProps): ReactElement {
  return (
    <Box
      backgroundColor="surface"
      borderColor="border"
      borderWidth={1}
      borderRadius="card"
      padding="l"
      gap="m"
      {...props}
    />
  );
}
