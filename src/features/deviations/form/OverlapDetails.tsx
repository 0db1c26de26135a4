import type { ReactElement } from 'react';
import { useParentLabels } from '../../../components/ParentsProvider';
import type { Child } from '../../../domain/family/types';
import type { StoredDeviation } from '../../../domain/schedule/storedTypes';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { Text } from '../../../ui/Text';

type OverlapDetailsProps = { checkedChildren: Child[]; overlaps: StoredDeviation[] };

/** Each child's first overlapping deviation, and how to resolve it. Equal ones share a sentence. */
export function OverlapDetails({ checkedChildren, overlaps }: OverlapDetailsProps): ReactElement {
  const { t, formatDateRange, formatList } = useLocalization();
  const { names } = useParentLabels();
  const conflicts = checkedChildren.flatMap((child) => {
    const deviation = overlaps.find(({ childId }) => childId === child.id);
    return deviation ? { child, deviation } : [];
  });
  const conflictingNames = formatList(conflicts.map(({ child }) => child.name));
  const groups = new Map<string, { parent: string; dates: string; childNames: string[] }>();
  for (const { child, deviation } of conflicts) {
    const dates = formatDateRange(deviation, 'dateShort');
    const key = `${deviation.actualParent} ${dates}`;
    const childNames = [...(groups.get(key)?.childNames ?? []), child.name];
    groups.set(key, { parent: names[deviation.actualParent], dates, childNames });
  }

  return (
    <Box backgroundColor="dangerBackground" paddingHorizontal="l" paddingVertical="m" gap="xs">
      {[...groups].map(([key, { parent, dates, childNames }]) => (
        <Text key={key} variant="secondary" color="text">
          {t('deviations.overlap.existing', {
            count: childNames.length,
            names: formatList(childNames),
            parent,
            dates,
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
