import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './Box';
import { Row } from './Row';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

const MIN_TITLE_WIDTH = 112;

const styles = StyleSheet.create({ footnote: { width: '100%' } });

export type RowContentProps = {
  title: string;
  overline?: string;
  subtitle?: string;
  /** Truncates `subtitle`; unlimited by default. */
  subtitleLineCount?: number;
  /** A remark below `subtitle` and `detail`. */
  footnote?: string;
  /** Stands after the title, or below it when large text leaves the title too little width. */
  detail?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A setting's label is lighter than an item's name. */
  titleVariant?: 'row' | 'label';
};

/** The layout that list, switch and option rows share. */
export function RowContent({
  title,
  overline,
  subtitle,
  subtitleLineCount,
  footnote,
  detail,
  leading,
  trailing,
  titleVariant = 'row',
}: RowContentProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <Row minHeight={56} paddingHorizontal="l" paddingVertical="m" gap="m">
      {leading}
      <Row flex={1} flexWrap="wrap" columnGap="m" rowGap="none">
        <Box flexGrow={1} flexShrink={1} flexBasis={MIN_TITLE_WIDTH * fontScale}>
          {overline ? <Text variant="caption">{overline}</Text> : null}
          <Text variant={titleVariant}>{title}</Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </Box>
        {detail}
        {footnote ? (
          <Text variant="caption" paddingTop="xxs" style={styles.footnote}>
            {footnote}
          </Text>
        ) : null}
      </Row>
      {trailing}
    </Row>
  );
}
