import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';

export type StepAction = { label: string; onPress: () => void; isDisabled?: boolean };

export type StepActions = { previous: StepAction; next: StepAction };

type StepHeaderProps = StepActions & {
  title: string;
  /** Makes the title a button. */
  titleAction?: StepAction;
};

/** A month, year or span of years, with buttons to the previous and the next. Announces a change. */
export function StepHeader({ title, titleAction, previous, next }: StepHeaderProps): ReactElement {
  const [initialTitle] = useState(title);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && title !== initialTitle) setHasChanged(true);
  useAnnouncement(hasChanged ? title : undefined);

  const titleRow = (
    <Row gap="xs" paddingLeft="xs">
      <Text variant="row" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {titleAction && <Icon icon={ChevronDown} size={16} />}
    </Row>
  );
  return (
    <Row gap="none">
      <Box flex={1}>
        {titleAction ? <Touchable {...titleAction}>{titleRow}</Touchable> : titleRow}
      </Box>
      <IconButton icon={ChevronLeft} {...previous} />
      <IconButton icon={ChevronRight} {...next} />
    </Row>
  );
}
