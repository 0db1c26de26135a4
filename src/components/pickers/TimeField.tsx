import type { ReactElement } from 'react';
import type { LocalTime } from '../../domain/dates/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services';
import { Chip } from '../../ui/Chip';
import { FieldRow, type FieldProps } from '../../ui/FieldRow';
import { joinLabels } from '../../ui/joinTexts';
import { useTheme } from '../../ui/theme';
import { ClearButton } from './ClearButton';

const INITIAL_TIME: LocalTime = '17:00';

type TimeFieldProps = FieldProps & {
  value: LocalTime | null;
  onChange: (time: LocalTime) => void;
  /** Adds a button that empties an optional field. */
  onClear?: () => void;
};

export function TimeField({ value, onChange, onClear, ...field }: TimeFieldProps): ReactElement {
  const { t, formatTime, uses24HourClock } = useLocalization();
  const { colorScheme } = useTheme();
  const { TimePicker } = useServices();
  const text = value === null ? t('common.notSet') : formatTime(value);

  function renderTrigger(onPress: () => void): ReactElement {
    return <Chip text={text} label={joinLabels(field.label, text)} onPress={onPress} />;
  }

  if (value === null) {
    return <FieldRow {...field}>{renderTrigger(() => onChange(INITIAL_TIME))}</FieldRow>;
  }
  return (
    <FieldRow {...field}>
      <TimePicker
        label={field.label}
        value={value}
        uses24HourClock={uses24HourClock}
        colorScheme={colorScheme}
        onChange={onChange}
        renderTrigger={renderTrigger}
      />
      {onClear && <ClearButton label={field.label} onPress={onClear} />}
    </FieldRow>
  );
}
