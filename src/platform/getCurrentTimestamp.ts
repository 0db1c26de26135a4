import { createTimestamp } from '../domain/dates/timestamp';
import type { Timestamp } from '../domain/dates/types';

export function getCurrentTimestamp(): Timestamp {
  const now = new Date();
  return createTimestamp(now.getTime(), -now.getTimezoneOffset());
}
