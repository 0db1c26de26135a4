import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FormTextField } from '../../../components/FormTextField';
import { MAX_COMMENT_LENGTH } from '../../../domain/validation/recordSchemas';
import { useLocalization } from '../../../i18n/useLocalization';

type CommentFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

export function CommentField<Values extends FieldValues>(
  props: CommentFieldProps<Values>,
): ReactElement {
  const { t } = useLocalization();
  return (
    <FormTextField
      {...props}
      label={t('common.optionalLabel', { label: t('deviations.form.comment') })}
      characterLimit={MAX_COMMENT_LENGTH}
      multiline
    />
  );
}
