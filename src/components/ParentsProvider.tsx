import { ThemeProvider } from '@shopify/restyle';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { getInitials } from '../domain/family/abbreviateNames';
import { DEFAULT_PARENT_COLORS } from '../domain/family/parentPalette';
import type { ParentSlot } from '../domain/family/parentSlot';
import type { Parent } from '../domain/family/types';
import { useLocalization } from '../i18n/useLocalization';
import { createTheme, useTheme } from '../ui/theme';

export type ParentProfiles = Record<ParentSlot, Pick<Parent, 'name' | 'color'>>;

type ParentLabels = { names: Record<ParentSlot, string>; initials: Record<ParentSlot, string> };

const ParentLabelsContext = createContext<ParentLabels | null>(null);

export function useParentLabels(): ParentLabels {
  const labels = useContext(ParentLabelsContext);
  if (!labels) throw new Error('useParentLabels was called outside ParentsProvider');
  return labels;
}

type ParentsProviderProps = { parents: ParentProfiles | null; children: ReactNode };

/** Supplies the parents' names and color tokens. A form nests one to preview unsaved values. */
export function ParentsProvider({ parents, children }: ParentsProviderProps): ReactElement {
  const { t } = useLocalization();
  const { colorScheme } = useTheme();
  const typedNameA = parents?.A.name.trim() ?? '';
  const typedNameB = parents?.B.name.trim() ?? '';
  const colorA = parents?.A.color ?? DEFAULT_PARENT_COLORS.A;
  const colorB = parents?.B.color ?? DEFAULT_PARENT_COLORS.B;

  const labels = useMemo(
    () => ({
      names: { A: typedNameA || t('common.parent.A'), B: typedNameB || t('common.parent.B') },
      initials: getInitials({ A: typedNameA || 'A', B: typedNameB || 'B' }),
    }),
    [typedNameA, typedNameB, t],
  );
  const theme = useMemo(
    () => createTheme(colorScheme, { A: colorA, B: colorB }),
    [colorScheme, colorA, colorB],
  );

  return (
    <ParentLabelsContext value={labels}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </ParentLabelsContext>
  );
}
