import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { TimePickerProps } from '../services';

export function TimePicker(props: TimePickerProps): ReactNode {
  const { label, value, uses24HourClock, colorScheme, onChange, renderTrigger } = props;

  // The native pickers exchange instants. In GMT no clock change can skip or shift a time.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'GMT',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'android') {
    return renderTrigger(() =>
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock }),
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant={colorScheme}
      accessibilityLabel={label}
    />
  );
}
