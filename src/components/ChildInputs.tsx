import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { ChildFields } from '../domain/family/types';
import { useLocalization } from '../i18n/useLocalization';
import { Box } from '../ui/Box';
import { ListCard } from '../ui/ListCard';
import { FormTextField } from './FormTextField';
import { DateField } from './pickers/DateField';
import { useErrorMessage } from './useErrorMessage';

/** A child's name and optional birth date, for a form that `childSchema` validates. */
export function ChildInputs({ control }: { control: Control<ChildFields> }): ReactElement {
  const { t } = useLocalization();
  const getErrorMessage = useErrorMessage();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  return (
    <ListCard>
      <Box padding="m">
        <FormTextField
          control={control}
          name="name"
          label={t('common.child.name')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Box>
      <DateField
        label={t('common.optionalLabel', { label: t('common.child.birthDate') })}
        value={field.value}
        dateStyle="dateShort"
        initialView="years"
        error={getErrorMessage(fieldState.error)}
        onChange={field.onChange}
        onClear={() => field.onChange(null)}
      />
    </ListCard>
  );
}
