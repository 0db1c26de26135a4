import type { ReactElement } from 'react';
import { Box } from './Box';
import { Icon, type IconGlyph } from './Icon';
import { MIN_TOUCH_SIZE, type ColorToken } from './theme';
import { Touchable } from './Touchable';

const BACKGROUNDS = {
  plain: 'transparent',
  outlined: 'surface',
  secondary: 'surfaceMuted',
  primary: 'text',
} satisfies Record<string, ColorToken>;

type IconButtonProps = {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUNDS;
  isDisabled?: boolean;
};

export function IconButton({ icon, variant = 'plain', ...props }: IconButtonProps): ReactElement {
  const diameter = variant === 'secondary' ? 36 : MIN_TOUCH_SIZE - 2;
  return (
    <Touchable {...props}>
      <Box
        width={diameter}
        height={diameter}
        alignSelf="center"
        alignItems="center"
        justifyContent="center"
        borderRadius="full"
        backgroundColor={BACKGROUNDS[variant]}
        borderColor="border"
        borderWidth={variant === 'outlined' ? 1 : 0}
      >
        <Icon icon={icon} color={variant === 'primary' ? 'textInverse' : 'text'} />
      </Box>
    </Touchable>
  );
}
