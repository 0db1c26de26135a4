import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Box } from './Box';

/** Keeps room for a field's error message between the caret and the keyboard. */
const KEYBOARD_GAP = 64;

const styles = StyleSheet.create({ scroll: { flex: 1 }, content: { flexGrow: 1 } });

type ScrollBodyProps = {
  /** Extra space below the content, in points, for the home bar. */
  bottomInset?: number;
  /** The height of a button that stays above the keyboard, in points. */
  stickyFooterHeight?: number;
  children: ReactNode;
};

/** A screen's scrolling content, with the gutter. Keeps the focused field above the keyboard. */
export function ScrollBody({
  bottomInset = 0,
  stickyFooterHeight = 0,
  children,
}: ScrollBodyProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_GAP + stickyFooterHeight}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={styles.scroll}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    >
      <Box flexGrow={1} paddingHorizontal="l" paddingTop="s" paddingBottom="xl" gap="l">
        {children}
      </Box>
    </KeyboardAwareScrollView>
  );
}
