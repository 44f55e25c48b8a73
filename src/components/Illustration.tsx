import barberPole from '@assets/illustrations/barber-pole.webp';
import bell from '@assets/illustrations/bell.webp';
import calendar from '@assets/illustrations/calendar.webp';
import camera from '@assets/illustrations/camera.webp';
import check from '@assets/illustrations/check.webp';
import cloud from '@assets/illustrations/cloud.webp';
import hourglass from '@assets/illustrations/hourglass.webp';
import magnifier from '@assets/illustrations/magnifier.webp';
import map from '@assets/illustrations/map.webp';
import partyPopper from '@assets/illustrations/party-popper.webp';
import shield from '@assets/illustrations/shield.webp';
import speechBubbles from '@assets/illustrations/speech-bubbles.webp';
import star from '@assets/illustrations/star.webp';
import tag from '@assets/illustrations/tag.webp';
import warning from '@assets/illustrations/warning.webp';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const SOURCES = {
  barberPole,
  bell,
  calendar,
  camera,
  check,
  cloud,
  hourglass,
  magnifier,
  map,
  partyPopper,
  shield,
  speechBubbles,
  star,
  tag,
  warning,
};

export type IllustrationName = keyof typeof SOURCES;

const IMAGE_SIZE_RATIO = 0.66;

type IllustrationProps = { name: IllustrationName; size?: number; isOnHero?: boolean };

export function Illustration({
  name,
  size = 128,
  isOnHero = false,
}: IllustrationProps): ReactElement {
  const imageSize = Math.round(size * IMAGE_SIZE_RATIO);
  return (
    <View
      className={`items-center justify-center self-center rounded-full ${isOnHero ? 'bg-on-secondary/15' : 'bg-primary-container'}`}
      style={{ width: size, height: size }}
    >
      <Image
        source={SOURCES[name]}
        accessibilityLabel=""
        style={{ width: imageSize, height: imageSize }}
      />
    </View>
  );
}
