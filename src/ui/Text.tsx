import { createText } from '@shopify/restyle';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, type Theme } from './theme';

const ThemedText = createText<Theme>();

const styles = StyleSheet.create({
  // `maxWidth` and `flexShrink` make a long word wrap inside its row instead of overflowing it.
  text: { flexShrink: 1, maxWidth: '100%' },
  figures: { fontVariant: ['tabular-nums'] },
});

type TextProps = ComponentProps<typeof ThemedText> & {
  /** Equal-width digits, for numbers that change in place or line up in columns. */
  isTabular?: boolean;
};

export function Text({ style, isTabular = false, ...props }: TextProps): ReactElement {
  return (
    <ThemedText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.text, isTabular && styles.figures, style]}
    />
  );
}
