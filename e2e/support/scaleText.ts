type FontScalingProps = { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
type Fiber = { return: Fiber | null; memoizedProps: FontScalingProps | null };

/**
 * Runs in the page: scales each font size and line height by `fontScale`, as a phone's text size
 * setting does. react-native-web drops the props that limit the scale, so they are read from the
 * React tree. A nested text inherits them, as on a phone.
 */
export function scaleText(fontScale: number): void {
  const ANIMATION_ID = 'text-scale';

  function getScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey) : null;
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function getScaledStyle(element: Element): PropertyIndexedKeyframes {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  }

  for (const animation of document.getAnimations()) {
    if (animation.id === ANIMATION_ID) animation.cancel();
  }
  // A native stack header does not scale its title.
  const elements = document.querySelectorAll(
    '[dir=auto]:not(h1[aria-level="1"]), [dir=auto] span, input, textarea',
  );
  // Unlike an inline style, a filled animation survives React's next render.
  const styles = new Map([...elements].map((element) => [element, getScaledStyle(element)]));
  for (const [element, style] of styles) {
    element.animate(style, { id: ANIMATION_ID, fill: 'forwards' });
  }
}
