import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormScreen } from '../../../components/FormScreen';
import { reorderHolidays } from '../../../domain/plan/holidayListEdits';
import type { StoredHoliday } from '../../../domain/schedule/storedTypes';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services';
import { IconButton } from '../../../ui/IconButton';
import { IconTile } from '../../../ui/IconTile';
import { ListCard } from '../../../ui/ListCard';
import { Row } from '../../../ui/Row';
import { RowContent } from '../../../ui/RowContent';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { AffectedChildren } from '../AffectedChildren';
import { useHolidayIcon } from './useHolidayIcon';
import { useHolidayPlan } from './useHolidayPlan';

/** Reorders with buttons, which also work with a screen reader or a switch. */
export function HolidayOrderScreen(): ReactElement {
  const { t, getHolidayName } = useLocalization();
  const { playHaptic } = useServices();
  const { plan, writePlan } = useHolidayPlan();
  const getHolidayIcon = useHolidayIcon(plan.id);
  const form = useForm({ defaultValues: { holidayIds: plan.holidays.map(({ id }) => id) } });
  const { field } = useController({ control: form.control, name: 'holidayIds' });
  const { holidays } = reorderHolidays(plan, field.value);
  const [announcement, setAnnouncement] = useState<string>();
  useAnnouncement(announcement);

  function moveHoliday(holiday: StoredHoliday, toIndex: number): void {
    const holidayIds = field.value.filter((id) => id !== holiday.id);
    holidayIds.splice(toIndex, 0, holiday.id);
    field.onChange(holidayIds);
    playHaptic('selection');
    const name = getHolidayName(holiday);
    setAnnouncement(
      t('holidays.order.position', { name, position: toIndex + 1, total: holidays.length }),
    );
  }

  return (
    <FormScreen
      title={t('holidays.order.title')}
      form={form}
      onSave={({ holidayIds }) => writePlan((current) => reorderHolidays(current, holidayIds))}
    >
      <AffectedChildren planId={plan.id} />
      <Text color="textMuted" paddingHorizontal="xs">
        {t('holidays.order.explanation')}
      </Text>
      <ListCard>
        {holidays.map((holiday, index) => (
          <RowContent
            key={holiday.id}
            leading={<IconTile icon={getHolidayIcon(holiday)} />}
            title={getHolidayName(holiday)}
            trailing={
              <Row gap="none">
                <IconButton
                  variant="secondary"
                  icon={ArrowUp}
                  label={t('holidays.order.moveUp', { name: getHolidayName(holiday) })}
                  isDisabled={index === 0}
                  onPress={() => moveHoliday(holiday, index - 1)}
                />
                <IconButton
                  variant="secondary"
                  icon={ArrowDown}
                  label={t('holidays.order.moveDown', { name: getHolidayName(holiday) })}
                  isDisabled={index === holidays.length - 1}
                  onPress={() => moveHoliday(holiday, index + 1)}
                />
              </Row>
            }
          />
        ))}
      </ListCard>
    </FormScreen>
  );
}
