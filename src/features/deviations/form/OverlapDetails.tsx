import type { ReactElement } from 'react';
import { useParentLabels } from '../../../components/ParentsProvider';
import type { Child } from '../../../domain/family/types';
import type { StoredDeviation } from '../../../domain/schedule/storedTypes';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { Text } from '../../../ui/Text';

type OverlapDetailsProps = { checkedChildren: Child[]; overlaps: StoredDeviation[] };

/** Each child's first overlapping deviation, and how to resolve it. */
export function OverlapDetails({ checkedChildren, overlaps }: OverlapDetailsProps): ReactElement {
  const { t, formatDateRange, formatList } = useLocalization();
  const { names } = useParentLabels();
  const conflicts = checkedChildren.flatMap((child) => {
    const deviation = overlaps.find(({ childId }) => childId === child.id);
    return deviation ? { child, deviation } : [];
  });
  const conflictingNames = formatList(conflicts.map(({ child }) => child.name));

  return (
    <Box backgroundColor="dangerBackground" paddingHorizontal="l" paddingVertical="m" gap="xs">
      {conflicts.map(({ child, deviation }) => (
        <Text key={child.id} variant="secondary" color="text">
          {t('deviations.overlap.existing', {
            child: child.name,
            parent: names[deviation.actualParent],
            dates: formatDateRange(deviation, 'dateShort'),
          })}
        </Text>
      ))}
      <Text variant="control">
        {conflicts.length < checkedChildren.length
          ? t('deviations.overlap.uncheckChildren', { names: conflictingNames })
          : t('deviations.overlap.chooseOtherNights')}
      </Text>
    </Box>
  );
}
