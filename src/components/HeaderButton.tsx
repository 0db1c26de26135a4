import type { ReactElement } from 'react';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type HeaderButtonProps = { label: string; isPrimary?: boolean; onPress: () => void };

export function HeaderButton({
  label,
  isPrimary = false,
  onPress,
}: HeaderButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress}>
      <Text
        variant={isPrimary ? 'heading' : 'label'}
        fontSize={17}
        paddingHorizontal="m"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}
