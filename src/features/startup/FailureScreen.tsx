import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NewerDatabaseError } from '../../database/NewerDatabaseError';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services';
import { DataReadError } from '../../state/useDatabaseQuery';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { ScrollingEmptyState } from '../../ui/EmptyState';
import { useAnnouncement } from '../../ui/useAnnouncement';

const FAILURE_ICONS = {
  crash: TriangleAlert,
  loadError: DatabaseZap,
  newerDatabase: CircleArrowUp,
};

function getFailureKind(error: unknown): keyof typeof FAILURE_ICONS {
  if (!(error instanceof DataReadError)) return 'crash';
  return error.cause instanceof NewerDatabaseError ? 'newerDatabase' : 'loadError';
}

type FailureScreenProps = {
  error: unknown;
  onRetry: () => void;
  /** Replaces the retry button when the database could not be read. */
  recoveryActions: ReactNode;
};

/** What the app shows instead of its screens after a failed read or a rendering error. */
export function FailureScreen({
  error,
  onRetry,
  recoveryActions,
}: FailureScreenProps): ReactElement {
  const { t } = useLocalization();
  const { hideSplashScreen } = useServices();
  const insets = useSafeAreaInsets();
  const kind = getFailureKind(error);
  const title = t(`common.${kind}.title`);

  useEffect(() => hideSplashScreen(), [hideSplashScreen]);
  useAnnouncement(title);

  return (
    <Box
      flex={1}
      backgroundColor="background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollingEmptyState
        icon={FAILURE_ICONS[kind]}
        title={title}
        hasWideActions
        message={t(`common.${kind}.message`)}
      >
        {kind === 'loadError' ? (
          recoveryActions
        ) : (
          <Button
            label={t(kind === 'crash' ? 'common.crash.action' : 'common.tryAgain')}
            onPress={onRetry}
          />
        )}
      </ScrollingEmptyState>
    </Box>
  );
}
