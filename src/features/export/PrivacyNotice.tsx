import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { ExportSettings } from './exportSettings';

type PrivateText = 'none' | 'comments' | 'notes' | 'both';

function getPrivateText({ includeComments, includeNotes }: ExportSettings): PrivateText {
  if (includeComments) return includeNotes ? 'both' : 'comments';
  return includeNotes ? 'notes' : 'none';
}

/** Says which of the user's own texts the document will contain. */
export function PrivacyNotice({ settings }: { settings: ExportSettings }): ReactElement {
  const { t } = useLocalization();
  const privateText = getPrivateText(settings);
  const hasPrivateText = privateText !== 'none';
  const color = hasPrivateText ? 'warning' : 'textMuted';
  return (
    <Row justifyContent="center" gap="xs">
      <Icon icon={hasPrivateText ? Eye : Lock} size={14} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.4}>
        {t(`exporting.privateText.${privateText}`)}
      </Text>
    </Row>
  );
}
