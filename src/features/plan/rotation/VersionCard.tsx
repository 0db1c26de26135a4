import type { ReactElement } from 'react';
import type { RotationVersion } from '../../../domain/plan/rotationVersions';
import { getCycleName } from '../../../domain/rotation/templates';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { DisclosureIcon } from '../../../ui/DisclosureIcon';
import { joinDetails, joinLabels } from '../../../ui/joinTexts';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useRangeLabel } from '../useRangeLabel';
import { NightStrip } from './NightStrip';
import { ShareLegend } from './ShareLegend';
import { useShareLabels } from './useShareLabels';

type VersionCardProps = { version: RotationVersion; onPress: () => void };

export function VersionCard({ version, onPress }: VersionCardProps): ReactElement {
  const { t, formatTime, formatWeekday } = useLocalization();
  const { rotation } = version;
  const shares = useShareLabels(rotation);
  const title = t(`rotation.names.${getCycleName(rotation)}`);
  const handoverParts = [
    'handoverWeekday' in rotation && formatWeekday(rotation.handoverWeekday, 'long'),
    rotation.handoverTime &&
      t('rotation.versions.atTime', { time: formatTime(rotation.handoverTime) }),
  ].filter(Boolean);
  const details = [useRangeLabel(version)];
  if (handoverParts.length > 0) {
    details.push(t('rotation.versions.handover', { when: handoverParts.join(' ') }));
  }

  return (
    <Touchable label={joinLabels(title, ...details, shares.A, shares.B)} onPress={onPress}>
      <Card>
        <Row>
          <Box flex={1}>
            <Text variant="heading">{title}</Text>
            <Text variant="secondary">{joinDetails(...details)}</Text>
          </Box>
          <DisclosureIcon />
        </Row>
        <NightStrip cycle={rotation} />
        <ShareLegend cycle={rotation} />
      </Card>
    </Touchable>
  );
}
