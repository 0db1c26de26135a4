import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ParentSlot } from '../domain/family/parentSlot';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { getParentToken, type ColorToken } from './theme';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({ target: { flexShrink: 1, maxWidth: '100%' } });

type ChipProps = {
  text: string;
  /** Defaults to `text`. */
  label?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  /** Fills a checked chip with this parent's color instead of ink. */
  parent?: ParentSlot;

  onPress: () => void;
};

function getChipColors(isChecked: boolean, parent?: ParentSlot): [ColorToken, ColorToken] {
  if (!isChecked) return ['surfaceMuted', 'text'];
  return parent ? [getParentToken(parent), 'onParent'] : ['text', 'textInverse'];
}

/** A pill that shows a field's value and opens its picker, or one choice of a few. */
export function Chip({
  text,
  label = text,
  role = 'button',
  isChecked = false,
  parent,
  onPress,
}: ChipProps): ReactElement {
  const [background, foreground] = getChipColors(isChecked, parent);
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        minHeight={36}
        marginVertical="xs"
        paddingHorizontal="m"
        paddingVertical="xs"
        gap="xs"
        justifyContent="center"
        borderRadius="card"
        backgroundColor={background}
      >
        {isChecked && <Icon icon={Check} size={16} color={foreground} />}
        <Text variant="control" color={foreground}>
          {text}
        </Text>
      </Row>
    </Touchable>
  );
}
