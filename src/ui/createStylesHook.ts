import { useTheme, type Theme } from './theme';

/** Styles computed once for each theme, for plain views that appear many times on one screen. */
export function createStylesHook<Styles>(createStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? createStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
