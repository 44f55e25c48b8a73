/** Emulates a phone's text size setting, which react-native-web ignores. */

import { Dimensions, type ScaledSize, type TextProps } from 'react-native';

type Fiber = { return: Fiber | null; type: unknown; memoizedProps: TextProps | null };

// react-native-web sets `dir` on every outermost `Text`, and renders a nested one as a `span`.
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';
const SCALING_RULE = `[data-font-scaled] {
  font-size: calc(var(--base-font-size) * var(--font-scale)) !important;
  line-height: calc(var(--base-line-height) * var(--font-scale)) !important;
}`;
// A browser keeps a flex item as wide as its longest word, where a phone breaks the word.
const SHRINKING_RULE = ':where([data-font-scaled]) { min-width: 0; }';
const FIT_STEP_RATIO = 0.95;
const MIN_FIT_SCALE = 0.3;

/** Returns the props of the component that rendered `element`, which the DOM does not receive. */
function getTextProps(element: Element): TextProps {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
  let props: TextProps = {};
  while (fiber && typeof fiber.type !== 'string') {
    props = { ...fiber.memoizedProps, ...props };
    fiber = fiber.return;
  }
  const parentProps = element.tagName === 'SPAN' && getTextProps(element.parentElement as Element);
  return { ...parentProps, ...props };
}

function getEffectiveScale(props: TextProps, fontScale: number): number {
  if (props.allowFontScaling === false) return 1;
  return Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
}

function isOverflowing(element: HTMLElement): boolean {
  return (
    element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 1
  );
}

function shrinkToFit(element: HTMLElement, initialScale: number): void {
  for (let scale = initialScale; scale > MIN_FIT_SCALE && isOverflowing(element);) {
    scale *= FIT_STEP_RATIO;
    element.style.setProperty('--font-scale', `${scale}`);
  }
}

function scaleTexts(styleSheet: CSSStyleSheet, fontScale: number): void {
  styleSheet.disabled = true;
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const props = getTextProps(element);
    return { element, fontSize, lineHeight, props, scale: getEffectiveScale(props, fontScale) };
  });
  for (const { element, fontSize, lineHeight, scale } of texts) {
    element.dataset.fontScaled = '';
    element.style.setProperty('--base-font-size', fontSize);
    element.style.setProperty('--base-line-height', lineHeight);
    element.style.setProperty('--font-scale', `${scale}`);
  }
  styleSheet.disabled = false;
  for (const { element, props, scale } of texts) {
    if (props.adjustsFontSizeToFit) shrinkToFit(element, scale);
  }
}

/**
 * Reports `fontScale` through `Dimensions`, and scales every text and field linearly, as iOS does.
 * Follows `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function emulateFontScale(fontScale: number): void {
  function setFontScale({ window }: { window: ScaledSize }): void {
    window.fontScale = fontScale;
  }
  setFontScale({ window: Dimensions.get('window') });
  Dimensions.addEventListener('change', setFontScale);

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(SCALING_RULE + SHRINKING_RULE);
  document.adoptedStyleSheets.push(styleSheet);
  new MutationObserver(() => scaleTexts(styleSheet, fontScale)).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['class'],
  });
}
