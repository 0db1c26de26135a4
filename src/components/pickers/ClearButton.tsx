import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/useLocalization';
import { IconButton } from '../../ui/IconButton';

/** Empties the optional field named `label`. */
export function ClearButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useLocalization();
  return <IconButton icon={X} label={t('common.clearField', { label })} onPress={onPress} />;
}
