import type { ReactElement } from 'react';
import { DisclosureIcon } from './DisclosureIcon';
import { joinLabels } from './joinTexts';
import { RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = Omit<RowContentProps, 'detail'> & {
  /** Short text before the chevron, in place of `trailing`. */
  value?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Defaults to the overline, title, subtitle, value and footnote, joined by commas. */
  label?: string;
};

export function ListRow({ value, onPress, label, trailing, ...props }: ListRowProps): ReactElement {
  const detail = value ? <Text variant="control">{value}</Text> : trailing;
  if (!onPress) return <RowContent {...props} detail={detail} />;
  return (
    <Touchable
      label={
        label ?? joinLabels(props.overline, props.title, props.subtitle, value, props.footnote)
      }
      onPress={onPress}
    >
      <RowContent {...props} detail={detail} trailing={<DisclosureIcon />} />
    </Touchable>
  );
}
