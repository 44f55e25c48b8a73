import { countCharacters } from './text';

test.each([
  ['an emoji', '💇'.repeat(1000), 1000],
  ['a decomposed accent', 'α\u0301', 1],
  ['a Windows line break', 'a\r\nb', 3],
  ['outer whitespace', '  a \n', 1],
])('%s is counted as the server counts it', (_name, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});
