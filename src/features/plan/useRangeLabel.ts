import type { OpenDateRange } from '../../domain/plan/rotationVersions';
import { useLocalization } from '../../i18n/useLocalization';

/** The dates that a version covers: "From 1 Sept 2027", "Until 9 Mar 2027" or "All dates". */
export function useRangeLabel({ startDate, endDate }: OpenDateRange): string {
  const { t, formatDate, formatDateRange } = useLocalization();
  if (startDate && endDate) return formatDateRange({ startDate, endDate }, 'dateShort');
  if (startDate) return t('rotation.versions.from', { date: formatDate(startDate, 'dateShort') });
  if (endDate) return t('rotation.versions.until', { date: formatDate(endDate, 'dateShort') });
  return t('rotation.appliesFrom.allDates');
}
