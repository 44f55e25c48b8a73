import firstFace from '@assets/welcome/face-1.webp';
import secondFace from '@assets/welcome/face-2.webp';
import thirdFace from '@assets/welcome/face-3.webp';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Logo, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { radii } from '@/theme';

const OFFER_CARDS = [
  { source: firstFace, priceCents: 3800, rotate: '-8deg', translateY: 8 },
  { source: secondFace, priceCents: 4500, rotate: '0deg', translateY: 0 },
  { source: thirdFace, priceCents: 2200, rotate: '8deg', translateY: 8 },
];

// Below this height, at a font scale of 1, the cards would push the email field off the screen.
const MIN_HEIGHT_FOR_CARDS = 720;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation('auth');
  const { formatPrice } = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View className="grow items-center justify-center gap-1 px-6 pb-10">
      <View className="flex-row items-center gap-3">
        <Logo size={56} />
        <Text
          role="heading"
          variant="wordmark"
          color="onSecondary"
          allowFontScaling={false}
          className="pr-2"
        >
          Koupé
        </Text>
      </View>
      <Text variant="bodyLarge" color="onSecondary" className="text-center">
        {t('tagline')}
      </Text>
      {height / fontScale >= MIN_HEIGHT_FOR_CARDS && (
        <View aria-hidden className="mt-8 flex-row gap-3">
          {OFFER_CARDS.map(({ source, priceCents, rotate, translateY }) => (
            <View
              key={priceCents}
              className="items-center"
              style={{ transform: [{ translateY }, { rotate }] }}
            >
              <Image
                source={source}
                accessibilityLabel=""
                style={{ width: 96, height: 112, borderRadius: radii.card }}
              />
              <View className="-mt-3.5 rounded-full bg-on-secondary px-2.5 py-0.5">
                <Text variant="label" color="onPrimary" allowFontScaling={false}>
                  {formatPrice(priceCents)}
                </Text>
              </View>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
