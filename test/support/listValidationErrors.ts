import type { Type } from 'arktype';
import { toValidationCode } from '../../src/domain/validation/validationCode';

/** Each error as `path: code`. A form shows the code's message beside the field at that path. */
export function listValidationErrors(schema: Pick<Type, '~standard'>, value: unknown): string[] {
  const result = schema['~standard'].validate(value);
  if (result instanceof Promise) throw new Error('schema must validate synchronously');
  return Array.from(
    result.issues ?? [],
    ({ path = [], message }) => `${path.join('.')}: ${toValidationCode(message)}`,
  );
}
