import type { ReactElement } from 'react';
import { Box } from './Box';
import { Text } from './Text';
import type { ColorToken } from './theme';

type AvatarProps = {
  initials: string;
  size?: number;
  backgroundColor?: ColorToken;
  color?: ColorToken;
};

/** Decorative: the person's name stands beside it as text. */
export function Avatar({
  initials,
  size = 36,
  backgroundColor = 'surfaceMuted',
  color = 'text',
}: AvatarProps): ReactElement {
  return (
    <Box
      aria-hidden
      width={size}
      height={size}
      borderRadius="full"
      backgroundColor={backgroundColor}
      alignItems="center"
      justifyContent="center"
    >
      <Text
        variant="heading"
        color={color}
        fontSize={size * 0.42}
        lineHeight={size * 0.6}
        allowFontScaling={false}
      >
        {initials}
      </Text>
    </Box>
  );
}
