import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../ui/Box';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { WriteErrorBanner } from './WriteErrorBanner';

type TabScreenProps = {
  /** A string becomes the large title. */
  title: ReactNode;
  actions?: ReactNode;
  /** Supplies its own scrolling: a `ScrollBody`, a list or a `ScrollingEmptyState`. */
  children: ReactNode;
};

/** The frame of a tab: the top inset and a header row. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Box flex={1} backgroundColor="background" style={{ paddingTop: insets.top }}>
      <Row minHeight={60} paddingHorizontal="l" paddingTop="s" paddingBottom="xs">
        {typeof title === 'string' ? (
          <Box flexShrink={0}>
            <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </Box>
        ) : (
          title
        )}
        <Row flexGrow={1} flexShrink={typeof title === 'string' ? 1 : 0} justifyContent="flex-end">
          {actions}
        </Row>
      </Row>
      <WriteErrorBanner />
      {children}
    </Box>
  );
}
