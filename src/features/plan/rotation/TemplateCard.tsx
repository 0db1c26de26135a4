import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import type { CycleName } from '../../../domain/rotation/templates';
import type { RotationCycle } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { joinLabels } from '../../../ui/joinTexts';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { NightStrip } from './NightStrip';
import { useShareLabels } from './useShareLabels';

type TemplateCardProps = {
  name: CycleName;
  cycle: RotationCycle;
  isSelected: boolean;
  onPress?: () => void;
};

export function TemplateCard({
  name,
  cycle,
  isSelected,
  onPress,
}: TemplateCardProps): ReactElement {
  const { t } = useLocalization();
  const shares = useShareLabels(cycle);
  const title = t(`rotation.names.${name}`);

  // The margin offsets the thicker border, so that selecting a card moves nothing.
  return (
    <Touchable
      role="radio"
      label={joinLabels(title, shares.A, shares.B)}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Card
        paddingVertical="m"
        gap="s"
        borderWidth={isSelected ? 2 : 1}
        borderColor={isSelected ? 'text' : 'border'}
        style={{ margin: isSelected ? -1 : 0 }}
      >
        <Row>
          <Box flex={1}>
            <Text variant="row">{title}</Text>
          </Box>
          <Text variant="secondary" isTabular>
            {shares.ratio}
          </Text>
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={22}
            color={isSelected ? 'text' : 'outline'}
          />
        </Row>
        <NightStrip cycle={cycle} />
      </Card>
    </Touchable>
  );
}
