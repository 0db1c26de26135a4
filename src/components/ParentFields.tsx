import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { getOtherParent, PARENT_SLOTS, type ParentSlot } from '../domain/family/parentSlot';
import { useLocalization } from '../i18n/useLocalization';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { ErrorText } from '../ui/ErrorText';
import { Row } from '../ui/Row';
import { ColorPalette } from './ColorPalette';
import { FormTextField } from './FormTextField';
import { ParentAvatar } from './ParentAvatar';
import { ParentsProvider, useParentLabels, type ParentProfiles } from './ParentsProvider';
import { useErrorMessage } from './useErrorMessage';

type ParentFieldsProps = { form: UseFormReturn<ParentProfiles> };

function ParentCard({ form, slot }: ParentFieldsProps & { slot: ParentSlot }): ReactElement {
  const { t } = useLocalization();
  const { names } = useParentLabels();
  const getErrorMessage = useErrorMessage();
  const { control } = form;
  const otherColorName = `${getOtherParent(slot)}.color` as const;
  const otherColor = useWatch({ control, name: otherColorName });
  const { field, fieldState } = useController({
    control,
    name: `${slot}.color`,
    rules: { deps: [otherColorName] },
  });
  const isFirst = slot === 'A';

  return (
    <Card padding="m">
      <Row alignItems="flex-start" gap="m">
        <Box paddingTop="xs">
          <ParentAvatar slot={slot} size={48} />
        </Box>
        <Box flex={1}>
          <FormTextField
            control={control}
            name={`${slot}.name`}
            label={t(`common.parent.${slot}`)}
            placeholder={t('common.parent.namePlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType={isFirst ? 'next' : 'done'}
            submitBehavior={isFirst ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={isFirst ? () => form.setFocus('B.name') : undefined}
          />
        </Box>
      </Row>
      <ColorPalette
        label={t('common.parent.colorOf', { name: names[slot] })}
        value={field.value}
        takenColor={otherColor}
        onChange={field.onChange}
      />
      <ErrorText message={getErrorMessage(fieldState.error)} />
    </Card>
  );
}

/** Both parents' names and colors, for a form that `parentsSchema` validates. */
export function ParentFields({ form }: ParentFieldsProps): ReactElement {
  const [A, B] = useWatch({ control: form.control, name: ['A', 'B'] });
  return (
    <ParentsProvider parents={{ A, B }}>
      <Box gap="m">
        {PARENT_SLOTS.map((slot) => (
          <ParentCard key={slot} form={form} slot={slot} />
        ))}
      </Box>
    </ParentsProvider>
  );
}
