import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StackScreen } from '../../../components/StackScreen';
import { getYear } from '../../../domain/dates/localDate';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { Box } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { AffectedChildren } from '../AffectedChildren';
import { HolidayNotices } from './HolidayNotices';
import { HolidayRow } from './HolidayRow';
import { useHolidayIcon } from './useHolidayIcon';
import { useHolidayPlan } from './useHolidayPlan';
import { YearStepper } from './YearStepper';

export function HolidaysScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { plan } = useHolidayPlan();
  const getHolidayIcon = useHolidayIcon(plan.id);
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(currentYear);
  const heading = t('holidays.list.heading', { year });
  const hasRules = plan.holidays.some((holiday) => holiday.rules.length > 0);
  useAnnouncement(heading);

  function openAddHoliday(): void {
    navigation.navigate('AddHoliday', { year });
  }

  return (
    <StackScreen
      // An added holiday is near the top of the list, and a new key scrolls back there.
      key={plan.holidays.length}
      title={t('holidays.title')}
      headerRight={
        <IconButton icon={Plus} label={t('holidays.add.title')} onPress={openAddHoliday} />
      }
    >
      <AffectedChildren planId={plan.id} />
      <YearStepper value={year} currentYear={currentYear} onChange={setYear} />
      <Section title={heading} footnote={hasRules ? undefined : t('holidays.list.introduction')}>
        <ListCard>
          {plan.holidays.map((holiday) => (
            <HolidayRow
              key={holiday.id}
              holiday={holiday}
              icon={getHolidayIcon(holiday)}
              year={year}
              rotations={plan.rotations}
            />
          ))}
        </ListCard>
      </Section>
      <HolidayNotices plan={plan} year={year} />
      <Box gap="xs">
        <Button
          variant="secondary"
          icon={Plus}
          label={t('holidays.list.add')}
          onPress={openAddHoliday}
        />
        <Button
          variant="plain"
          icon={ArrowUpDown}
          label={t('holidays.list.reorder')}
          onPress={() => navigation.navigate('HolidayOrder')}
        />
      </Box>
    </StackScreen>
  );
}
