import Egg from 'lucide-react-native/icons/egg';
import Gift from 'lucide-react-native/icons/gift';
import Leaf from 'lucide-react-native/icons/leaf';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import type { Holiday, HolidayKind } from '../../../domain/schedule/types';
import type { IconGlyph } from '../../../ui/Icon';
import { useHolidaySuggestions } from './useHolidaySuggestions';

const KIND_ICONS: Record<HolidayKind, IconGlyph> = {
  christmas: Gift,
  winter: Snowflake,
  autumn: Leaf,
  easter: Egg,
  summer: Sun,
  custom: Star,
};

/** A custom holiday whose name starts with that of a preset gets its icon. */
export function useHolidayIcon(planId: string): (holiday: Holiday) => IconGlyph {
  const suggestions = useHolidaySuggestions(planId);
  return ({ kind, name }) =>
    suggestions.find((suggestion) => name?.startsWith(suggestion.name))?.icon ?? KIND_ICONS[kind];
}
