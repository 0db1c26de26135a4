import Cake from 'lucide-react-native/icons/cake';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Flag from 'lucide-react-native/icons/flag';
import Flower from 'lucide-react-native/icons/flower-2';
import Heart from 'lucide-react-native/icons/heart';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sprout from 'lucide-react-native/icons/sprout';
import Utensils from 'lucide-react-native/icons/utensils';
import { shortenChildNames } from '../../../domain/family/shortenChildNames';
import type { Child } from '../../../domain/family/types';
import { createFixedDatesRule } from '../../../domain/holidays/dateRules';
import { createTerms } from '../../../domain/holidays/defaultTerms';
import { getMonthDay } from '../../../domain/holidays/fitDateRule';
import {
  listHolidayPresets,
  type HolidayPresetId,
} from '../../../domain/holidays/listHolidayPresets';
import type { HolidayTerms } from '../../../domain/plan/holidayRuleEdits';
import { nameSchema } from '../../../domain/validation/fieldSchemas';
import { useLocalization } from '../../../i18n/useLocalization';
import { usePlanChildren } from '../../../state/useFamily';
import type { IconGlyph } from '../../../ui/Icon';

const PRESET_ICONS: Record<HolidayPresetId, IconGlyph> = {
  newYear: PartyPopper,
  mothersDay: Heart,
  fathersDay: Heart,
  mothersDayWeekend: Heart,
  fathersDayWeekend: Heart,
  thanksgiving: Utensils,
  springBreak: Flower,
  independenceDay: Flag,
  martinLutherKingDay: CalendarPlus,
  presidentsDay: CalendarPlus,
  memorialDay: CalendarPlus,
  laborDay: CalendarPlus,
  columbusDay: CalendarPlus,
  constitutionDay: Flag,
  ascension: CloudSun,
  whitsun: Sprout,
};

export type HolidaySuggestion = {
  id: string;
  name: string;
  icon: IconGlyph;
  isRegional: boolean;
  /** Undefined for the birthday of a child who has no birth date. */
  terms: HolidayTerms | undefined;
};

/** The suggested holidays: the birthdays of the plan's children, then the presets. */
export function useHolidaySuggestions(planId: string): HolidaySuggestion[] {
  const { t, regionCode } = useLocalization();
  const children = shortenChildNames(usePlanChildren(planId));

  function suggestBirthday({ id, name, birthDate }: Child): HolidaySuggestion {
    const fullName = t('holidays.add.birthday', { name });
    const fitsLimit = nameSchema(fullName) === fullName;
    return {
      id,
      name: fitsLimit ? fullName : name,
      icon: Cake,
      isRegional: true,
      terms: birthDate ? createTerms(createFixedDatesRule(getMonthDay(birthDate))) : undefined,
    };
  }

  const presets = listHolidayPresets(regionCode).map((preset) => ({
    ...preset,
    name: t(`holidays.presets.${preset.id}`),
    icon: PRESET_ICONS[preset.id],
  }));
  return [...children.map(suggestBirthday), ...presets];
}
