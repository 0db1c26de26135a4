import { useFamily } from './useFamily';

export function useIsSetUp(): boolean {
  return useFamily().parents !== null;
}
