import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Box } from './Box';
import { Icon, type IconGlyph } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import type { ColorToken } from './theme';
import { Touchable } from './Touchable';
import { useErrorAnnouncement } from './useAnnouncement';

const ICON_SIZE = 18;

const TONES = {
  info: { icon: Info, background: 'surfaceMuted', foreground: 'textMuted' },
  warning: { icon: TriangleAlert, background: 'warningBackground', foreground: 'warning' },
  error: { icon: CircleAlert, background: 'dangerBackground', foreground: 'danger' },
} satisfies Record<string, { icon: IconGlyph; background: ColorToken; foreground: ColorToken }>;

type BannerProps = {
  tone: keyof typeof TONES;
  message: string;
  icon?: IconGlyph;
  /** A link below `message`, to the screen where the user can act on it. */
  action?: { label: string; onPress: () => void };
};

/** An `error` banner is announced to screen readers. */
export function Banner({ tone, message, icon, action }: BannerProps): ReactElement {
  const { icon: toneIcon, background, foreground } = TONES[tone];
  const isError = tone === 'error';
  useErrorAnnouncement(isError ? message : undefined);
  return (
    <Box backgroundColor={background} borderRadius="field" paddingHorizontal="m">
      <Row gap="m" paddingTop="m" paddingBottom={action ? 'none' : 'm'}>
        <Icon icon={icon ?? toneIcon} size={ICON_SIZE} color={foreground} />
        <Text variant="secondary" color={foreground} role={isError ? 'alert' : undefined}>
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={{ marginLeft: ICON_SIZE }}>
          <Text
            variant="control"
            paddingLeft="m"
            paddingVertical="s"
            textDecorationLine="underline"
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Box>
  );
}
