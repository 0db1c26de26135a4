import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useLocalization } from '../i18n/useLocalization';
import { Box } from '../ui/Box';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type SheetHeaderProps = { title: string; onClose: () => void };

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Row paddingLeft="l" paddingRight="m" paddingTop="m" paddingBottom="xs">
      <Box flex={1}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
      </Box>
      <IconButton icon={X} variant="secondary" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}
