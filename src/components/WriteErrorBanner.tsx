import type { ReactElement } from 'react';
import { useLocalization } from '../i18n/useLocalization';
import { useWriteErrorState } from '../state/useWrite';
import { Banner } from '../ui/Banner';
import { Box } from '../ui/Box';

/** Shows the screen's failed write. Screen frames put it above the scrolling content. */
export function WriteErrorBanner(): ReactElement | null {
  const { t } = useLocalization();
  const [error] = useWriteErrorState();
  if (error === null) return null;
  const message = error === 'saveFailed' ? t('common.saveFailed') : t(`validation.${error}`);
  return (
    <Box paddingHorizontal="l" paddingVertical="s">
      <Banner tone="error" message={message} />
    </Box>
  );
}
