import {
  get,
  useFormState,
  type Control,
  type FieldError,
  type FieldValues,
} from 'react-hook-form';
import { useErrorMessage } from '../../../../components/useErrorMessage';

/** The message of the first of `paths` that has an error. */
export type GetFieldError = (...paths: string[]) => string | undefined;

/** Reads the errors below `rootPath`, for a value that the form holds as one object. */
export function useFieldErrors<Values extends FieldValues>(
  control: Control<Values>,
  rootPath: string,
): GetFieldError {
  const { errors } = useFormState({ control });
  const getErrorMessage = useErrorMessage();
  return (...paths) =>
    getErrorMessage(
      paths
        .map((path) => get<typeof errors, FieldError | undefined>(errors, `${rootPath}.${path}`))
        .find(Boolean),
    );
}
