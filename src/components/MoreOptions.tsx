import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useLocalization } from '../i18n/useLocalization';
import { Box } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type MoreOptionsProps = {
  isInitiallyOpen?: boolean;
  /** Keeps the section open, so that a field's message is not hidden. */
  hasError?: boolean;
  children: ReactNode;
};

export function MoreOptions({
  isInitiallyOpen = false,
  hasError = false,
  children,
}: MoreOptionsProps): ReactElement {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <Box gap="xs">
      <Touchable
        label={t('common.moreOptions')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Row gap="xs" paddingHorizontal="xs">
          <Text variant="control">{t('common.moreOptions')}</Text>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} />
        </Row>
      </Touchable>
      {isOpen && <Box gap="l">{children}</Box>}
    </Box>
  );
}
