import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FormTextField } from '../../../../components/FormTextField';
import { useLocalization } from '../../../../i18n/useLocalization';

export function HolidayNameField<Values extends FieldValues>(props: {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}): ReactElement {
  const { t } = useLocalization();
  return (
    <FormTextField
      {...props}
      label={t('holidays.form.name')}
      autoCapitalize="sentences"
      returnKeyType="done"
    />
  );
}
