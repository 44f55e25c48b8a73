import { createContext, memo, use, type ReactElement, type ReactNode, type Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors, type ColorName } from '@/theme';

const VARIANT_CLASSES = {
  display: 'font-extrabold text-[32px] leading-[40px]',
  title: 'font-extrabold text-[22px] leading-[30px]',
  heading: 'font-bold text-[17px] leading-[24px]',
  button: 'font-extrabold text-[16px] leading-[22px]',
  subheading: 'font-bold text-[15px] leading-[21px]',
  bodyLarge: 'font-medium text-[15px] leading-[22px]',
  body: 'font-medium text-[14px] leading-[20px]',
  label: 'font-bold text-[14px] leading-[20px]',
  caption: 'font-medium text-[12px] leading-[17px]',
  captionBold: 'font-bold text-[12px] leading-[17px]',
  wordmark: 'font-wordmark text-[60px] leading-[76px]',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

// Large variants scale less, as on both platforms, and still exceed body text at 200%.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.5,
  heading: 1.8,
};

const COMPACT_MAX_FONT_SCALE = 1.4;
const IsCompactContext = createContext(false);

/** Limits the text size inside a container that does not scroll, such as a bar. */
export function CompactText({ children }: { children: ReactNode }): ReactElement {
  return <IsCompactContext value>{children}</IsCompactContext>;
}

function getMaxFontScale(variant: TextVariant, isCompact: boolean): number | undefined {
  const variantMaximum = MAX_FONT_SCALES[variant];
  return isCompact ? Math.min(variantMaximum ?? Infinity, COMPACT_MAX_FONT_SCALE) : variantMaximum;
}

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<NativeText>;
};

/** `variant` and `color` set the typography; `className` is for layout only. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const maxFontScale = getMaxFontScale(variant, use(IsCompactContext));
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color] }, style]}
    />
  );
});
