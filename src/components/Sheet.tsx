import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../ui/Box';
import { SheetHeader } from './SheetHeader';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 200;

const styles = StyleSheet.create({ panel: { flexShrink: 1 } });

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A picker over the current screen, open while it is mounted. Android's back button closes it. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offset]);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Box
        flex={1}
        justifyContent="flex-end"
        backgroundColor="scrim"
        style={{ paddingTop: insets.top + 12 }}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {/* VoiceOver's escape gesture reaches native ancestors only, and a Box can be flattened. */}
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, slideStyle]}>
          <Box
            flexShrink={1}
            backgroundColor="background"
            borderTopLeftRadius="sheet"
            borderTopRightRadius="sheet"
            style={{ paddingBottom: insets.bottom }}
          >
            <SheetHeader title={title} onClose={onClose} />
            <ScrollView keyboardShouldPersistTaps="handled">
              <Box padding="l" paddingTop="xs" gap="m">
                {children}
              </Box>
            </ScrollView>
            {footer ? (
              <Box padding="l" paddingTop="s" gap="s">
                {footer}
              </Box>
            ) : null}
          </Box>
        </Animated.View>
      </Box>
    </Modal>
  );
}
