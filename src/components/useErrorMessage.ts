import { toValidationCode } from '../domain/validation/validationCode';
import { useLocalization } from '../i18n/useLocalization';

type FieldError = { message?: string };

/** Translates a form field's error, whose `message` is a `ValidationCode`. */
export function useErrorMessage(): (error: FieldError | undefined) => string | undefined {
  const { t } = useLocalization();
  return (error) => error && t(`validation.${toValidationCode(error.message)}`);
}
