import type { Colors } from './tokens';

export function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function getColorVariableName(colorName: string): string {
  return `--color-${toKebabCase(colorName)}`;
}

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Returns the `#RRGGBB` colour `hexColor` with an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${opacity})`;
}

/** Values are bare channels (`250 204 21`), which Tailwind's opacity modifiers require. */
export function createColorVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hexColor]) => [
      getColorVariableName(name),
      parseChannels(hexColor).join(' '),
    ]),
  );
}
