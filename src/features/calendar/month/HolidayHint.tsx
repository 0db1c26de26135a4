import { useNavigation } from '@react-navigation/native';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useLocalization } from '../../../i18n/useLocalization';
import { usePlan } from '../../../state/useFamily';
import { usePreferences, useUpdatePreferences } from '../../../state/usePreferences';
import { Box } from '../../../ui/Box';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { joinLabels } from '../../../ui/joinTexts';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

/** Leads to Holidays until the user dismisses it or the plan has a holiday. */
export function HolidayHint({ planId }: { planId: string }): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { isHolidayHintDismissed } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { holidays } = usePlan(planId);
  const hasHoliday = holidays.some(({ rules, periods }) => rules.length + periods.length > 0);
  if (isHolidayHintDismissed || hasHoliday) return null;

  const title = t('calendar.holidayHint.title');
  const message = t('calendar.holidayHint.message');
  return (
    <Row backgroundColor="surfaceMuted" borderRadius="card" gap="none" paddingRight="xs">
      <Box flex={1}>
        <Touchable
          label={joinLabels(title, message)}
          onPress={() => navigation.navigate('Holidays')}
        >
          <Row padding="m" paddingRight="none" gap="m">
            <Box width={46} alignItems="center">
              <Icon icon={TreePalm} size={24} />
            </Box>
            <Box flex={1}>
              <Text variant="control">{title}</Text>
              <Text variant="secondary">{message}</Text>
            </Box>
          </Row>
        </Touchable>
      </Box>
      <IconButton
        icon={X}
        label={t('calendar.holidayHint.dismiss')}
        onPress={() => updatePreferences({ isHolidayHintDismissed: true })}
      />
    </Row>
  );
}
