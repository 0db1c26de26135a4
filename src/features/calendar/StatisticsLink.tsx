import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { getYearRange } from '../../domain/dates/dateRange';
import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function StatisticsLink({ year }: { year: number }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('statistics.title')}
      onPress={() => navigation.navigate('Statistics', { range: getYearRange(year) })}
    >
      <Row gap="xs">
        <Icon icon={ChartColumn} size={16} />
        <Text variant="section" color="text">
          {t('statistics.link')}
        </Text>
      </Row>
    </Touchable>
  );
}
