import { useEffect, useState } from 'react';
import { useServices, type DeviceLocale } from '../services';
import { subscribeToForeground } from './subscribeToForeground';

/** Android changes the language and region without restarting the app. */
export function useDeviceLocale(): DeviceLocale {
  const { getDeviceLocale } = useServices();
  const [locale, setLocale] = useState(getDeviceLocale);
  useEffect(() => subscribeToForeground(() => setLocale(getDeviceLocale())), [getDeviceLocale]);
  return locale;
}
