import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useLocalization } from '../i18n/useLocalization';
import { useServices } from '../services';
import { useWriteErrorState } from '../state/useWrite';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { HeaderButton } from './HeaderButton';
import { StackScreen } from './StackScreen';
import { useDiscardGuard } from './useDiscardGuard';
import { useFinalAction, type FinalAction } from './useFinalAction';

type FormScreenProps<Values extends FieldValues, ValidValues> = {
  title: string;
  form: UseFormReturn<Values, unknown, ValidValues>;
  /** Receives the validated values. Returning true closes the form. */
  onSave: (values: ValidValues) => boolean | Promise<boolean>;
  /** A button after the fields. `onPress` confirms and deletes; returning true closes the form. */
  deleteAction?: { label: string; onPress: FinalAction };
  /** Set for unsaved input that `form` does not count as an edit. */
  hasUnsavedInput?: boolean;
  onDiscard?: () => void;
  children: ReactNode;
};

/** The frame of a `modal` route: Cancel and Save in the header, and the unsaved-input guard. */
export function FormScreen<Values extends FieldValues, ValidValues>({
  title,
  form,
  onSave,
  deleteAction,
  hasUnsavedInput = false,
  onDiscard,
  children,
}: FormScreenProps<Values, ValidValues>): ReactElement {
  const { t } = useLocalization();
  const { playHaptic } = useServices();
  const navigation = useNavigation();
  const { isDirty, errors, submitCount } = useFormState({ control: form.control });
  const { runAction, isRunning, isFinished } = useFinalAction();
  const [, setWriteError] = useWriteErrorState();
  const hasErrors = Object.keys(errors).length > 0;

  useDiscardGuard((isDirty || hasUnsavedInput) && !isFinished, onDiscard);

  // Closing in an effect lets the guard above switch off first.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function submitForm(): Promise<boolean> {
    setWriteError(null);
    let isSaved = false;
    await form.handleSubmit(
      async (values) => {
        isSaved = await onSave(values);
      },
      () => playHaptic('error'),
    )();
    return isSaved;
  }

  return (
    <StackScreen
      title={title}
      headerLeft={<HeaderButton label={t('common.cancel')} onPress={() => navigation.goBack()} />}
      headerRight={
        <HeaderButton
          label={t('common.save')}
          isPrimary
          isBusy={isRunning}
          onPress={() => void runAction(submitForm)}
        />
      }
      // The key makes each refused save announce the message again.
      banner={
        hasErrors && <Banner key={submitCount} tone="error" message={t('common.checkFields')} />
      }
    >
      {children}
      {deleteAction && (
        <Button
          variant="danger"
          label={deleteAction.label}
          onPress={() => void runAction(deleteAction.onPress)}
        />
      )}
    </StackScreen>
  );
}
