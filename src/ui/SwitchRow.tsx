import type { ReactElement } from 'react';
import { Platform, Switch, type SwitchProps } from 'react-native';
import { RowContent } from './RowContent';
import { useTheme, type Theme } from './theme';

/** The thumb lies inside the track on iOS. On Android it overhangs, so it must contrast with the card. */
function getSwitchColors({ colors }: Theme, isOn: boolean): SwitchProps {
  if (Platform.OS === 'ios') {
    return { trackColor: { true: colors.text }, thumbColor: isOn ? colors.textInverse : undefined };
  }
  return {
    trackColor: { false: colors.border, true: colors.outline },
    thumbColor: isOn ? colors.text : colors.outline,
  };
}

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
  const theme = useTheme();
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
          {...getSwitchColors(theme, value)}
        />
      }
    />
  );
}
