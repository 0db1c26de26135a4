import type { ReactElement } from 'react';
import type { Child } from '../../../domain/family/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { useFamily } from '../../../state/useFamily';
import { Banner } from '../../../ui/Banner';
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

/** A checkbox for each child, or the name of a single option. Renders nothing for an only child. */
export function ChildrenField({
  options,
  value,
  error,
  footnote,
  onChange,
}: ChildrenFieldProps): ReactElement | null {
  const { t } = useLocalization();
  const familySize = useFamily().children.length;
  const [firstOption] = options;
  if (!firstOption || familySize === 1) return null;
  if (options.length === 1) {
    return (
      <Banner tone="info" message={t('deviations.children.single', { name: firstOption.name })} />
    );
  }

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
