import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { useShortParentNames } from '../../../components/useShortParentNames';
import { getCurrentStay } from '../../../domain/calendar/getCurrentStay';
import { truncateName } from '../../../domain/family/abbreviateNames';
import type { Child } from '../../../domain/family/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { useCurrentTime, useToday } from '../../../state/useClock';
import { useDayResolver } from '../../../state/useDayResolver';
import { Box } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { joinLabels } from '../../../ui/joinTexts';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { describeCurrentStay } from './describeCurrentStay';

const MAX_NAME_LENGTH = 20;

/** Who has the child now, and the next handover. Memoized: a change of month does not affect it. */
export const TodayCard = memo(function TodayCard({ child }: { child: Child }): ReactElement | null {
  const localization = useLocalization();
  const navigation = useNavigation();
  const names = useShortParentNames(MAX_NAME_LENGTH);
  const today = useToday();
  const stay = getCurrentStay(today, useCurrentTime(), useDayResolver(child));
  if (!stay) return null;

  const { parent, title, details } = describeCurrentStay(stay, {
    localization,
    names,
    childName: truncateName(child.name, MAX_NAME_LENGTH),
    today,
  });
  return (
    <Touchable
      label={joinLabels(title, ...details)}
      onPress={() => navigation.navigate('DayDetail', { date: today })}
    >
      <Card flexDirection="row" alignItems="center" padding="m" minHeight={74}>
        <ParentAvatar slot={parent} size={46} />
        <Box flex={1}>
          <Text variant="heading">{title}</Text>
          {details.map((detail) => (
            <Text key={detail} variant="secondary">
              {detail}
            </Text>
          ))}
        </Box>
      </Card>
    </Touchable>
  );
});
