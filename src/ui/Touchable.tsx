import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { MIN_TOUCH_SIZE } from './theme';

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});

type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'disabled'> & {
  label: string;
  isDisabled?: boolean;
  style?: ViewProps['style'];
  children: ReactNode;
};

/** The base of every control: a role (`button` by default), a label, a 44-point target and a pressed state. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
