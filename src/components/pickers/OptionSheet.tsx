import type { ReactElement } from 'react';
import { useServices } from '../../services';
import { OptionList, type OptionListProps } from '../../ui/OptionList';
import { Sheet } from '../Sheet';

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionListProps<Value> & { onClose: () => void }): ReactElement {
  const { playHaptic } = useServices();

  function selectOption(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <OptionList label={label} options={options} value={value} onChange={selectOption} />
    </Sheet>
  );
}
