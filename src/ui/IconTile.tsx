import type { ReactElement } from 'react';
import { Box } from './Box';
import { Icon, type IconGlyph } from './Icon';

/** The leading picture of a list row. */
export function IconTile({ icon }: { icon: IconGlyph }): ReactElement {
  return (
    <Box
      width={36}
      height={36}
      borderRadius="field"
      backgroundColor="surfaceMuted"
      alignItems="center"
      justifyContent="center"
    >
      <Icon icon={icon} />
    </Box>
  );
}
