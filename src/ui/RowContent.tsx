import type { ReactElement, ReactNode } from 'react';
import { Box } from './Box';
import { Row } from './Row';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

const MIN_TITLE_WIDTH = 112;
/** The width of an avatar or an icon tile. */
const LEADING_WIDTH = 36;

export type RowContentProps = {
  title: string;
  overline?: string;
  subtitle?: string;
  /** Truncates `subtitle`; unlimited by default. */
  subtitleLineCount?: number;
  /** A remark below the row, aligned with `title`. */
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
  const row = (
    <Row
      minHeight={56}
      paddingHorizontal="l"
      paddingTop="m"
      paddingBottom={footnote ? 'xxs' : 'm'}
      gap="m"
    >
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
      </Row>
      {trailing}
    </Row>
  );
  if (!footnote) return row;
  return (
    <Box>
      {row}
      <Row paddingHorizontal="l" paddingBottom="m" gap="m">
        {leading && <Box width={LEADING_WIDTH} />}
        <Text variant="caption">{footnote}</Text>
      </Row>
    </Box>
  );
}
