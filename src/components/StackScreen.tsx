import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../ui/Box';
import { ScrollBody } from '../ui/ScrollBody';
import { WriteErrorBanner } from './WriteErrorBanner';

type StackScreenProps = {
  title: string;
  /** Replaces the back button. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** Stays above the scrolling content. */
  banner?: ReactNode;
  /** Stays below the scrolling content. Not for screens with a text field: the keyboard covers it. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of a screen under the platform's own header. Its content scrolls. */
export function StackScreen({
  title,
  headerLeft,
  headerRight,
  banner,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLeft: headerLeft ? () => headerLeft : undefined,
      headerRight: headerRight ? () => headerRight : undefined,
    });
  }, [navigation, title, headerLeft, headerRight]);

  return (
    <Box flex={1} backgroundColor="background">
      <WriteErrorBanner />
      {banner ? (
        <Box paddingHorizontal="l" paddingVertical="s">
          {banner}
        </Box>
      ) : null}
      <ScrollBody bottomInset={footer ? 0 : insets.bottom}>{children}</ScrollBody>
      {footer ? (
        <Box
          padding="l"
          paddingTop="m"
          gap="s"
          borderTopWidth={1}
          borderColor="border"
          style={{ marginBottom: insets.bottom }}
        >
          {footer}
        </Box>
      ) : null}
    </Box>
  );
}
