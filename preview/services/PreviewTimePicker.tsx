import type { ReactNode } from 'react';
import { useLocalization } from '../../src/i18n/useLocalization';
import type { TimePickerProps } from '../../src/services';
import { createElement } from './createElement';
import { showDialog } from './showDialog';

export function PreviewTimePicker(props: TimePickerProps): ReactNode {
  const { label, value, onChange, renderTrigger } = props;
  const { t } = useLocalization();

  async function pickTime(): Promise<void> {
    const input = createElement('input', { type: 'time', value, ariaLabel: label });
    const request = {
      title: label,
      message: '',
      confirmLabel: t('common.done'),
      cancelLabel: t('common.cancel'),
      isDestructive: false,
    };
    const isConfirmed = await showDialog(request, input);
    if (isConfirmed && input.value) onChange(input.value);
  }

  return renderTrigger(() => void pickTime());
}
