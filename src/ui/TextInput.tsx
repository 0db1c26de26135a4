import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';
import { createStylesHook } from './createStylesHook';
import { FONT_FAMILIES } from './fonts';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, useTheme } from './theme';

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid' as const,
  },
}));

export type TextInputProps = NativeProps & {
  label: string;
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
};

/** The base of every input: a label for screen readers, a 44-point target and the theme's colors. */
export function TextInput({ label, style, ...props }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      // iOS ignores `cursorColor` and draws the caret in `selectionColor`.
      cursorColor={colors.text}
      selectionColor={colors.outline}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}
