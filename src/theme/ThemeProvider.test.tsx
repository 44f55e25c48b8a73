import { renderHook } from '@testing-library/react-native';
import { useTheme } from 'react-native-paper';

import { darkColors, lightColors, ThemeProvider, useColors, type Appearance } from '.';

function renderInTheme<T>(useValue: () => T, appearance: Appearance): T {
  return renderHook(useValue, {
    wrapper: ({ children }) => <ThemeProvider appearance={appearance}>{children}</ThemeProvider>,
  }).result.current;
}

describe.each([
  ['system', lightColors],
  ['light', lightColors],
  ['dark', darkColors],
] as const)('appearance %s on a light device', (appearance, expectedColors) => {
  test('selects the tokens', () => {
    expect(renderInTheme(useColors, appearance)).toBe(expectedColors);
  });

  test("selects Paper's theme", () => {
    expect(renderInTheme(useTheme, appearance).colors.surface).toBe(expectedColors.surface);
  });
});
