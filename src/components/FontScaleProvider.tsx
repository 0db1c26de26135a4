import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { useServices } from '../services';
import { FontScaleContext } from '../ui/useFontScale';

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Follows the device's text size setting. */
export function FontScaleProvider({ children }: { children: ReactNode }): ReactElement {
  const fontScale = useSyncExternalStore(subscribeToDimensions, useServices().getFontScale);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
