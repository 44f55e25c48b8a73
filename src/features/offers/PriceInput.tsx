import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Text } from '@/components';
import { useFormatters } from '@/i18n';
import { useColors } from '@/theme';

// The limit of the `display` text variant, whose size the input shares.
const MAX_FONT_SCALE = 1.25;
const PLACEHOLDER = '0';

/**
 * Follows the typed text, whose width a transparent copy of `text` supplies. The input below keeps
 * the whole row as its touch target, and is the only element that a screen reader finds.
 */
function CurrencySuffix({ text }: { text: string }): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 flex-row items-center gap-2">
      <Text variant="display" numberOfLines={1} className="shrink opacity-0">
        {text}
      </Text>
      <Text variant="display">€</Text>
    </View>
  );
}

type PriceInputProps = {
  value: string;
  onChange: (text: string) => void;
  isInvalid: boolean;
  ref: Ref<TextInput>;
};

export function PriceInput({ value, onChange, isInvalid, ref }: PriceInputProps): ReactElement {
  const { t } = useTranslation('offers');
  const { isCurrencySuffix } = useFormatters();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validUnderline = isFocused ? 'border-text' : 'border-transparent';
  return (
    <View
      className={`flex-row items-center gap-1.5 border-b-2 ${isInvalid ? 'border-error' : validUnderline}`}
    >
      {!isCurrencySuffix && (
        <Text variant="display" aria-hidden>
          €
        </Text>
      )}
      <TextInput
        ref={ref}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        aria-label={t('form.priceInEuros')}
        placeholder={PLACEHOLDER}
        placeholderTextColor={colors.textSecondary}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={`min-h-11 w-0 grow p-0 font-extrabold text-[32px] text-text outline-none ${isCurrencySuffix ? 'mr-7' : ''}`}
      />
      {isCurrencySuffix && <CurrencySuffix text={value || PLACEHOLDER} />}
    </View>
  );
}
