import { getTabLayout } from './tabLayout';

test.each([
  [320, 5, 1, true],
  [360, 5, 1.3, true],
  [360, 5, 1.5, false],
  [400, 4, 1.5, true],
  [360, 4, 2, false],
  [560, 4, 3.5, true],
])(
  'a bar of width %i with %i tabs at font scale %d has inactive labels: %s',
  (barWidth, tabCount, fontScale, expected) => {
    expect(getTabLayout({ barWidth, tabCount, fontScale }).hasInactiveLabels).toBe(expected);
  },
);

test('labels that share the bar grow only as far as they fit', () => {
  const layout = getTabLayout({ barWidth: 396, tabCount: 5, fontScale: 1.3 });

  expect(layout.labelMaxFontScale).toBeCloseTo(1.2);
});

test('labels shrink to fit five tabs on the narrowest phone', () => {
  expect(getTabLayout({ barWidth: 320, tabCount: 5, fontScale: 1 }).labelFontSize).toBeCloseTo(
    10.67,
  );
});

test('the active tab takes the width of its label at 200%', () => {
  expect(getTabLayout({ barWidth: 360, tabCount: 5, fontScale: 2 }).activeWidth).toBe(152);
});

test('inactive tabs keep the minimum touch target on the narrowest phone', () => {
  expect(getTabLayout({ barWidth: 320, tabCount: 5, fontScale: 2 }).inactiveWidth).toBe(44);
});
