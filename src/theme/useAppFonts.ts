import dancingScriptBold from '@assets/fonts/DancingScript_700Bold.ttf';
import manropeMedium from '@assets/fonts/Manrope_500Medium.ttf';
import manropeBold from '@assets/fonts/Manrope_700Bold.ttf';
import manropeExtraBold from '@assets/fonts/Manrope_800ExtraBold.ttf';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { fontFamilies } from './tokens';

const fontSources = {
  [fontFamilies.medium]: manropeMedium,
  [fontFamilies.bold]: manropeBold,
  [fontFamilies.extrabold]: manropeExtraBold,
  [fontFamilies.wordmark]: dancingScriptBold,
  ...MaterialCommunityIcons.font,
};

/** Returns true once loading has ended. After a failure, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(fontSources);
  return isLoaded || error !== null;
}
