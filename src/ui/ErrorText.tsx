import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useErrorAnnouncement } from './useAnnouncement';

/** The message beside a field. Renders nothing while `message` is undefined. */
export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  useErrorAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs">
      <Icon icon={CircleAlert} size={15} color="danger" />
      <Text variant="secondary" color="danger" role="alert">
        {message}
      </Text>
    </Row>
  );
}
