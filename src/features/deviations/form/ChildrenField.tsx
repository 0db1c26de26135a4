import type { ReactElement } from 'react';
import type { Child } from '../../../domain/family/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { ErrorText } from '../../../ui/ErrorText';
import { ListCard } from '../../../ui/ListCard';
import { OptionRow } from '../../../ui/OptionRow';
import { Section } from '../../../ui/Section';

type ChildrenFieldProps = {
  options: Child[];
  /** The ids of the checked children. */
  value: string[];
  error?: string;
  footnote?: string;
  onChange: (childIds: string[]) => void;
};

/** A checkbox for each child. Renders nothing unless there are two or more `options`. */
export function ChildrenField({
  options,
  value,
  error,
  footnote,
  onChange,
}: ChildrenFieldProps): ReactElement | null {
  const { t } = useLocalization();
  if (options.length < 2) return null;

  function toggleChild(childId: string): void {
    onChange(value.includes(childId) ? value.filter((id) => id !== childId) : [...value, childId]);
  }

  return (
    <Section title={t('deviations.children.title')} footnote={footnote}>
      <ListCard>
        {options.map(({ id, name }) => (
          <OptionRow
            key={id}
            role="checkbox"
            title={name}
            isChecked={value.includes(id)}
            onPress={() => toggleChild(id)}
          />
        ))}
      </ListCard>
      <ErrorText message={error} />
    </Section>
  );
}
