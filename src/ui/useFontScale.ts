import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { useServices } from '../services';
import { MAX_FONT_SCALE } from './theme';

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The factor by which `Text` is scaled, for a width that must grow with its text. */
export function useFontScale(): number {
  const { getFontScale } = useServices();
  return Math.min(useSyncExternalStore(subscribeToDimensions, getFontScale), MAX_FONT_SCALE);
}
