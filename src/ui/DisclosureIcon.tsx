import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

/** Marks a row that opens another screen. */
export function DisclosureIcon(): ReactElement {
  return <Icon icon={ChevronRight} size={18} color="textMuted" />;
}
