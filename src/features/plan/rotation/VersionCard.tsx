import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import type { RotationVersion } from '../../../domain/plan/rotationVersions';
import { getCycleName } from '../../../domain/rotation/templates';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { joinLabels } from '../../../ui/RowContent';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useRangeLabel } from '../useRangeLabel';
import { NightStrip } from './NightStrip';
import { ShareLegend } from './ShareLegend';
import { useShareLabels } from './useShareLabels';

type VersionCardProps = { version: RotationVersion; onPress: () => void };

export function VersionCard({ version, onPress }: VersionCardProps): ReactElement {
  const { t, formatTime } = useLocalization();
  const { rotation } = version;
  const shares = useShareLabels(rotation);
  const title = t(`rotation.names.${getCycleName(rotation)}`);
  const details = [useRangeLabel(version)];
  if (rotation.handoverTime) {
    details.push(t('rotation.versions.handoverAt', { time: formatTime(rotation.handoverTime) }));
  }

  return (
    <Touchable label={joinLabels(title, ...details, shares.A, shares.B)} onPress={onPress}>
      <Card>
        <Row>
          <Box flex={1}>
            <Text variant="heading">{title}</Text>
            <Text variant="secondary">{details.join(' · ')}</Text>
          </Box>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Row>
        <NightStrip cycle={rotation} />
        <ShareLegend cycle={rotation} />
      </Card>
    </Touchable>
  );
}
