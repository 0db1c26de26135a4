import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

type HeaderButtonProps = {
  label: string;
  isPrimary?: boolean;
  isBusy?: boolean;
  onPress: () => void;
};

export function HeaderButton({
  label,
  isPrimary = false,
  isBusy = false,
  onPress,
}: HeaderButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable label={label} aria-busy={isBusy} onPress={onPress}>
      <Text
        variant={isPrimary ? 'heading' : 'label'}
        opacity={isBusy ? 0 : 1}
        fontSize={17}
        paddingHorizontal="m"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
      {isBusy && (
        <ActivityIndicator aria-label={label} color={colors.text} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}
