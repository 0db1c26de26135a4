import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Switch, type SwitchProps } from 'react-native';
import { Row } from './Row';
import { RowContent } from './RowContent';
import { useTheme, type Theme } from './theme';

const styles = StyleSheet.create({ label: { flex: 1 } });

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
};

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const theme = useTheme();
  return (
    <Row gap="none" paddingRight="l">
      {/* The platform's switch is under 44 points high, so its label toggles it too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}

        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <RowContent title={label} titleVariant="label" subtitle={hint} />
      </Pressable>
      <Switch
        // Unlike View and Pressable, Switch does not translate `aria-label` for the native view.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}

        {...getSwitchColors(theme, value)}
      />
    </Row>
  );
}
