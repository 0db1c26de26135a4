import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Child } from '../../domain/family/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useUpdatePreferences } from '../../state/usePreferences';
import { useRequiredChild } from '../../state/useSelectedChild';
import { Banner } from '../../ui/Banner';

export function NoRotationBanner({ child }: { child: Child }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const selectedChild = useRequiredChild();
  const updatePreferences = useUpdatePreferences();

  function openRotation(): void {
    // The Rotation screen edits the plan of the selected child, who can differ from `child`.
    const isSelected =
      child.id === selectedChild.id || updatePreferences({ selectedChildId: child.id });
    if (isSelected) navigation.navigate('Rotation');
  }

  return (
    <Banner
      tone="warning"
      message={t('exporting.noRotation', { name: child.name })}
      action={{ label: t('calendar.noRotation.action'), onPress: openRotation }}
    />
  );
}
