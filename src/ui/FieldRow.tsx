import type { ReactElement, ReactNode } from 'react';
import { Box } from './Box';
import { ErrorText } from './ErrorText';
import { Row } from './Row';
import { Text } from './Text';

export type FieldProps = { label: string; hint?: string; error?: string };

/** A row of a `ListCard`: a label, then its control, which moves below the label when it does not fit. */
export function FieldRow({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Box paddingHorizontal="l" paddingVertical="s">
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="m" rowGap="none">
        <Text variant="label" paddingVertical="s">
          {label}
        </Text>
        <Row flexShrink={1} gap="none" maxWidth="100%">
          {children}
        </Row>
      </Row>
      {hint || error ? (
        <Box gap="xs" paddingBottom="xs">
          {hint ? <Text variant="secondary">{hint}</Text> : null}
          <ErrorText message={error} />
        </Box>
      ) : null}
    </Box>
  );
}
