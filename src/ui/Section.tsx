import type { ReactElement, ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="section" role="heading" paddingHorizontal="xs">
      {title}
    </Text>
  );
}

type SectionProps = { title?: string; footnote?: string; children: ReactNode };

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <Box gap="s">
      {title !== undefined && <SectionTitle title={title} />}
      {children}
      {footnote !== undefined && (
        <Text variant="secondary" paddingHorizontal="xs">
          {footnote}
        </Text>
      )}
    </Box>
  );
}
