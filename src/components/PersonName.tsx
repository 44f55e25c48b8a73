import type { ReactElement } from 'react';

import type { ColorName } from '@/theme';
import { countCharacters } from '@/utils/text';

import { Text } from './Text';

// The Greek letters that fit on one line of a card, at 100% text in a window of 360.
const LINE_CHARACTER_COUNT = 26;
const MAX_FONT_SCALE = 1.8;

type PersonNameProps = { name: string; variant: 'heading' | 'subheading'; color?: ColorName };

/** Follows the system's text size only as far as the name's longest word fits on one line. */
export function PersonName({ name, ...props }: PersonNameProps): ReactElement {
  const longestWordLength = Math.max(...name.split(/[\s-]/).map(countCharacters));
  const fittingScale = Math.max(1, LINE_CHARACTER_COUNT / longestWordLength);
  return (
    <Text {...props} maxFontSizeMultiplier={Math.min(fittingScale, MAX_FONT_SCALE)}>
      {name}
    </Text>
  );
}
