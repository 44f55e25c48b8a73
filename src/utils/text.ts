export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Composes accents, unifies line breaks and drops outer whitespace, as the server does. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replaceAll('\r\n', '\n').trim();
}

/** Counts as the server does: code points of the normalized text. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

export function getFirstName(displayName: string): string {
  const [firstName = displayName] = displayName.split(' ');
  return firstName;
}
