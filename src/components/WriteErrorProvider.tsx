import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { WriteErrorContext, type WriteError, type WriteErrorState } from '../state/useWrite';

export function WriteErrorProvider({ children }: { children: ReactNode }): ReactElement {
  const [error, setError] = useState<WriteError | null>(null);
  // The navigator renders this provider after each `setOptions`. A new value would render the
  // screen again, which would call `setOptions` again.
  const state = useMemo((): WriteErrorState => [error, setError], [error]);
  return <WriteErrorContext value={state}>{children}</WriteErrorContext>;
}
