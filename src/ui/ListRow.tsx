import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { joinLabels, RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = RowContentProps & {
  /** Short text before the chevron. */
  value?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Defaults to the overline, title, subtitle and value, joined by commas. */
  label?: string;
};

export function ListRow({ value, onPress, label, trailing, ...props }: ListRowProps): ReactElement {
  const accessories = (
    <Row maxWidth="50%">
      {value ? (
        <Text variant="control" textAlign="right">
          {value}
        </Text>
      ) : null}
      {trailing}
      {onPress && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </Row>
  );
  const content = <RowContent {...props} trailing={accessories} />;
  if (!onPress) return content;
  return (
    <Touchable
      label={label ?? joinLabels(props.overline, props.title, props.subtitle, value)}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}
