import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StackScreen } from '../../../components/StackScreen';
import { useConfirmation } from '../../../components/useConfirmation';
import { useFinalAction } from '../../../components/useFinalAction';
import { deleteCustomHoliday } from '../../../domain/plan/holidayListEdits';
import { useLocalization } from '../../../i18n/useLocalization';
import { Button } from '../../../ui/Button';
import { HolidayEditor } from './HolidayEditor';
import { useHoliday, useHolidayPlan } from './useHolidayPlan';

export function HolidayScreen({
  route,
}: StaticScreenProps<{ holidayId: string; year: number }>): ReactElement {
  const { holidayId, year } = route.params;
  const { t, getHolidayName } = useLocalization();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { plan, writePlan } = useHolidayPlan();
  const holiday = useHoliday(plan, holidayId);
  const { runAction, isFinished } = useFinalAction();
  const name = getHolidayName(holiday);

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function deleteHoliday(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('common.deleteTitle', { name }),
      message: t('holidays.detail.deleteMessage'),
    });
    return isConfirmed && writePlan((current) => deleteCustomHoliday(current, holidayId));
  }

  return (
    <StackScreen title={name}>
      <HolidayEditor holiday={holiday} year={year} firstListedYear={year} />
      {holiday.kind === 'custom' && (
        <Button
          variant="danger"
          label={t('holidays.detail.delete')}
          onPress={() => void runAction(deleteHoliday)}
        />
      )}
    </StackScreen>
  );
}
