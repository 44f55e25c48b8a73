export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Counts as the server does: code points of the composed text, without outer whitespace. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC').replaceAll('\r\n', '\n').trim()].length;
}

export function getFirstName(displayName: string): string {
  const [firstName = displayName] = displayName.split(' ');
  return firstName;
}
