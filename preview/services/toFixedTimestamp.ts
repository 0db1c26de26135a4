import type { Timestamp } from '../../src/domain/dates/types';

/** `dateTime` is `YYYY-MM-DD`, which means 09:00, or `YYYY-MM-DDTHH:mm`. */
export function toFixedTimestamp(dateTime: string): Timestamp {
  const [date, time = '09:00'] = dateTime.split('T');
  return `${date}T${time}:00+01:00`;
}
