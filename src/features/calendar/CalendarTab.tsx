import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ChildPicker } from '../../components/ChildPicker';
import { NoChildState } from '../../components/NoChildState';
import { TabScreen } from '../../components/TabScreen';
import type { Child } from '../../domain/family/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useFamily, usePlan } from '../../state/useFamily';
import { useSelectedChild } from '../../state/useSelectedChild';
import { Button } from '../../ui/Button';
import { ScrollingEmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { MonthView } from './month/MonthView';
import { useCalendarView } from './useCalendarView';
import { YearView } from './year/YearView';

function NoRotationState(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <ScrollingEmptyState
      icon={CalendarPlus}
      title={t('calendar.noRotation.title')}
      message={t('calendar.noRotation.message')}
    >
      <Button
        label={t('calendar.noRotation.action')}
        onPress={() => navigation.navigate('Rotation')}
      />
    </ScrollingEmptyState>
  );
}

function ChildCalendar({ child }: { child: Child }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { children } = useFamily();
  const plan = usePlan(child.planId);
  const view = useCalendarView();
  const isYearMode = view.mode === 'year';
  const title = children.length > 1 ? <ChildPicker /> : t('common.tabs.calendar');

  if (plan.rotations.length === 0) {
    return (
      <TabScreen title={title}>
        <NoRotationState />
      </TabScreen>
    );
  }

  function openExport(): void {
    navigation.navigate('Export', {
      documentType: isYearMode ? 'year' : undefined,
      month: view.month,
    });
  }

  const actions = (
    <>
      <IconButton
        variant="outlined"
        icon={isYearMode ? Calendar : Grid3x3}
        label={t(isYearMode ? 'calendar.showMonth' : 'calendar.showYear')}
        onPress={view.toggleMode}
      />
      <IconButton
        variant="outlined"
        icon={Share}
        label={t('exporting.title')}
        onPress={openExport}
      />
    </>
  );
  return (
    <TabScreen title={title} actions={actions}>
      {isYearMode ? (
        <YearView child={child} view={view} />
      ) : (
        <MonthView child={child} view={view} />
      )}
    </TabScreen>
  );
}

export function CalendarTab(): ReactElement {
  const { t } = useLocalization();
  const child = useSelectedChild();
  if (child) return <ChildCalendar child={child} />;
  return (
    <TabScreen title={t('common.tabs.calendar')}>
      <NoChildState />
    </TabScreen>
  );
}
