import { useState, type ReactElement, type ReactNode } from 'react';
import { WriteErrorContext, type WriteError } from '../state/useWrite';

export function WriteErrorProvider({ children }: { children: ReactNode }): ReactElement {
  const state = useState<WriteError | null>(null);
  return <WriteErrorContext value={state}>{children}</WriteErrorContext>;
}
