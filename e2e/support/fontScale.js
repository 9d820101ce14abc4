/**
 * Runs in the page. Scales each text's font size and line height as a phone's font size setting
 * does. react-native-web ignores the props that limit the scale, so they are read from React's tree.
 */
export function emulateFontScale(fontScale) {
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] [style*="font-size"]';
  const scaledElements = new WeakSet();

  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  function scaleNewElements() {
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)].filter(
      (element) => !scaledElements.has(element),
    );
    const scaledStyles = elements.map((element) => {
      const scale = Math.min(fontScale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      };
    });
    for (const [index, element] of elements.entries()) {
      Object.assign(element.style, scaledStyles[index]);
      scaledElements.add(element);
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
