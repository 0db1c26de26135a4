import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { containsDate, getDayRange } from '../../../domain/dates/dateRange';
import { toEpochDay } from '../../../domain/dates/epochDay';
import { getYear } from '../../../domain/dates/localDate';
import type { LocalDate } from '../../../domain/dates/types';
import { getIsoWeek } from '../../../domain/dates/weeks';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { useDayResolver } from '../../../state/useDayResolver';
import { useDeviations } from '../../../state/useDeviations';
import { useRequiredChild } from '../../../state/useSelectedChild';
import { Box } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { DayNotes } from './DayNotes';
import { DaytimeCard } from './DaytimeCard';
import { StayCard } from './StayCard';

function DayHeader({ date, childName }: { date: LocalDate; childName: string }): ReactElement {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const isCurrentYear = getYear(date) === getYear(useToday());
  const { week } = getIsoWeek(toEpochDay(date));
  const title = capitalizeText(formatDate(date, isCurrentYear ? 'weekdayDayMonth' : 'weekdayDate'));

  // The sheet has no native header, but the route's title names it for assistive technology.
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Row alignItems="flex-start">
      <Box flex={1}>
        <Text
          variant="secondary"
          numberOfLines={1}
        >{`${t('common.week', { week })} · ${childName}`}</Text>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </Box>
      <IconButton
        icon={X}
        variant="secondary"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
    </Row>
  );
}

export function DayDetailScreen({ route }: StaticScreenProps<{ date: LocalDate }>): ReactElement {
  const { date } = route.params;
  const { t } = useLocalization();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const child = useRequiredChild();
  const [day] = useDayResolver(child)(getDayRange(date));
  const deviation = useDeviations(child.id).find((candidate) => containsDate(candidate, date));
  if (!day) throw new Error(`resolveDays returned no day for date ${date}`);

  function openDeviationForm(): void {
    navigation.navigate('DeviationForm', deviation ? { deviationId: deviation.id } : { date });
  }

  // An Android `formSheet` expands on scroll only when its root is a nested scroll view.
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={{ paddingBottom: insets.bottom }}>
      <Box padding="l" paddingTop="xl" gap="m">
        <DayHeader date={date} childName={child.name} />
        <StayCard day={day} deviation={deviation} onDeviationPress={openDeviationForm} />
        <DaytimeCard day={day} />
        <DayNotes childId={child.id} date={date} />
        <Box gap="s" marginTop="xs">
          <Button
            label={t(deviation ? 'calendar.day.edit' : 'calendar.day.register')}
            onPress={openDeviationForm}
          />
          <Button
            variant="secondary"
            label={t('calendar.day.addNote')}
            onPress={() => navigation.navigate('NoteForm', { date })}
          />
        </Box>
      </Box>
    </ScrollView>
  );
}
