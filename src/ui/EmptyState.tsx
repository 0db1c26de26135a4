import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Box } from './Box';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  backTile: { position: 'absolute', left: 0, top: 6, transform: [{ rotate: '-9deg' }] },
  frontTile: { position: 'absolute', right: 0, top: 4, transform: [{ rotate: '7deg' }] },
});

function TileIllustration({ icon }: { icon: IconGlyph }): ReactElement {
  return (
    <Box width={136} height={116}>
      <Box
        width={84}
        height={100}
        borderRadius="sheet"
        backgroundColor="parentA"
        style={styles.backTile}
      />
      <Box
        width={92}
        height={108}
        borderRadius="sheet"
        borderWidth={4}
        borderColor="background"
        backgroundColor="parentB"
        alignItems="center"
        justifyContent="center"
        style={styles.frontTile}
      >
        <Icon icon={icon} size={36} color="onParent" />
      </Box>
    </Box>
  );
}

type EmptyStateProps = {
  icon: IconGlyph;
  title: string;
  message?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
  /** Gives `children` the full width, which a card among them needs. */
  hasWideActions?: boolean;
};

/** Centers itself in the free height. Inside a scrolling screen or list, use this one. */
export function EmptyState({
  icon,
  title,
  message,
  children,
  hasWideActions = false,
}: EmptyStateProps): ReactElement {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" padding="xl" gap="s">
      <TileIllustration icon={icon} />
      <Text
        variant="heading"
        fontSize={21}
        lineHeight={27}
        maxFontSizeMultiplier={1.4}
        role="heading"
        textAlign="center"
        marginTop="s"
      >
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" textAlign="center">
          {message}
        </Text>
      ) : null}
      <Box
        marginTop="m"
        gap="s"
        minWidth={180}
        maxWidth="100%"
        width={hasWideActions ? '100%' : undefined}
      >
        {children}
      </Box>
    </Box>
  );
}

/** An `EmptyState` that fills a screen by itself, and scrolls under large text. */
export function ScrollingEmptyState(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <EmptyState {...props} />
    </ScrollView>
  );
}
