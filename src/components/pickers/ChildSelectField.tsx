import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/useLocalization';
import { useFamily } from '../../state/useFamily';
import { SelectField } from './SelectField';

type ChildSelectFieldProps = { value: string; onChange: (childId: string) => void };

/** One of the family's children, by id. */
export function ChildSelectField(props: ChildSelectFieldProps): ReactElement {
  const { t } = useLocalization();
  const options = useFamily().children.map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField {...props} label={t('common.child.picker')} options={options} />;
}
