import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { LIGHT_COLORS } from './colors';
import { RowContent } from './RowContent';
import { useTheme } from './theme';

type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RowContent
      title={label}
      titleVariant="label"
      subtitle={hint}
      trailing={
        <Switch
          // Unlike View and Pressable, Switch does not translate `aria-label` for the native view.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.outline, true: colors.text }}
          thumbColor={value ? colors.textInverse : LIGHT_COLORS.surface}
        />
      }
    />
  );
}
