import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, useTheme, type ColorToken } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'text', foreground: 'textInverse' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  outlined: { background: 'surface', foreground: 'text' },
  plain: { background: 'transparent', foreground: 'text' },
  danger: { background: 'dangerBackground', foreground: 'danger' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      isDisabled={isDisabled}
      aria-busy={isBusy}
    >
      <Row
        justifyContent="center"
        minHeight={isCompact ? MIN_TOUCH_SIZE - 6 : 52}
        paddingHorizontal={isCompact ? 'l' : 'xl'}
        paddingVertical="s"
        marginVertical={isCompact ? 'xxs' : 'none'}
        borderRadius="full"
        backgroundColor={background}
        borderColor="border"
        borderWidth={variant === 'outlined' ? 1 : 0}
      >
        {isBusy && <ActivityIndicator aria-label={label} color={colors[foreground]} />}
        {icon && !isBusy && <Icon icon={icon} size={18} color={foreground} />}
        <Text variant={isCompact ? 'control' : 'row'} color={foreground} textAlign="center">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
