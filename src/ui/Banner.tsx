import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Icon, type IconGlyph } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import type { ColorToken } from './theme';
import { useErrorAnnouncement } from './useAnnouncement';

const TONES = {
  info: { icon: Info, background: 'surfaceMuted', foreground: 'textMuted' },
  warning: { icon: TriangleAlert, background: 'warningBackground', foreground: 'warning' },
  error: { icon: CircleAlert, background: 'dangerBackground', foreground: 'danger' },
} satisfies Record<string, { icon: IconGlyph; background: ColorToken; foreground: ColorToken }>;

type BannerProps = { tone: keyof typeof TONES; message: string; icon?: IconGlyph };

/** An `error` banner is announced to screen readers. */
export function Banner({ tone, message, icon }: BannerProps): ReactElement {
  const { icon: toneIcon, background, foreground } = TONES[tone];
  const isError = tone === 'error';
  useErrorAnnouncement(isError ? message : undefined);
  return (
    <Row backgroundColor={background} borderRadius="field" padding="m" gap="m">
      <Icon icon={icon ?? toneIcon} size={18} color={foreground} />
      <Text variant="secondary" color={foreground} role={isError ? 'alert' : undefined}>
        {message}
      </Text>
    </Row>
  );
}
