import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../../components/useHardwareBack';
import { WriteErrorBanner } from '../../components/WriteErrorBanner';
import { useLocalization } from '../../i18n/useLocalization';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

const STEPS = [1, 2, 3];
/** The primary button and the padding around it, which stay above the keyboard. */
const STICKY_FOOTER_HEIGHT = 68;

type Action = { label: string; onPress: () => void };

type SetupStepProps = {
  /** 1 to 3. */
  step: number;
  title: string;
  subtitle: string;
  primaryAction: Action;
  secondaryAction?: Action;
  /** Stays above the primary button. */
  summary?: ReactNode;
  /** Replaces `summary`. It stands in for a field's message that may be scrolled out of view. */
  error?: string;
  onBack?: () => void;
  children: ReactNode;
};

export function SetupStep({
  step,
  title,
  subtitle,
  primaryAction,
  secondaryAction,
  summary,
  error,
  onBack,
  children,
}: SetupStepProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const progress = { step, stepCount: STEPS.length };
  const heightBehindKeyboard = insets.bottom + (secondaryAction ? MIN_TOUCH_SIZE : 0);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useAnnouncement(title);
  useHardwareBack(onBack);

  return (
    <Box flex={1} backgroundColor="background" style={{ paddingTop: insets.top }}>
      <Row minHeight={52} paddingLeft={onBack ? 'xs' : 'l'} paddingRight="l" gap="xs">
        {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
        {STEPS.map((barStep) => (
          <Box
            key={barStep}
            flex={1}
            height={4}
            borderRadius="full"
            backgroundColor={barStep <= step ? 'text' : 'border'}
          />
        ))}
        <Text variant="secondary" paddingLeft="s" isTabular>
          {t('setup.progress', progress)}
        </Text>
      </Row>
      <WriteErrorBanner />
      <ScrollBody stickyFooterHeight={STICKY_FOOTER_HEIGHT}>
        <Box gap="xs">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textMuted">{subtitle}</Text>
        </Box>
        {children}
      </ScrollBody>
      <KeyboardStickyView offset={{ opened: heightBehindKeyboard }}>
        <Box
          backgroundColor="background"
          paddingHorizontal="l"
          paddingVertical="s"
          borderColor="border"
          borderTopWidth={summary || error ? 1 : 0}
          style={{ marginBottom: insets.bottom }}
        >
          {error ? (
            <Text variant="secondary" color="danger" textAlign="center" paddingBottom="s">
              {error}
            </Text>
          ) : (
            summary
          )}
          <Button {...primaryAction} />
          {secondaryAction && <Button variant="plain" isCompact {...secondaryAction} />}
        </Box>
      </KeyboardStickyView>
    </Box>
  );
}
