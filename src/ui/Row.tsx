import type { ReactElement } from 'react';
import { Box, type BoxProps } from './Box';

/** Children side by side, centered vertically. */
export function Row(props: BoxProps): ReactElement {
  return <Box flexDirection="row" alignItems="center" gap="s" {...props} />;
}
