/** Runs in the page. Returns the visible words that a line break splits. */
export function findBrokenWords() {
  // No phone fits a longer word with large text. Only a user's own text has such words.
  const MAX_WORD_LENGTH = 17;
  const brokenWords = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent ?? '';
    // An email address or a URL may break anywhere.
    if (/@|:\/\//.test(text)) continue;
    const textBottom = node.parentElement?.getBoundingClientRect().bottom ?? 0;
    for (const { 0: word, index } of text.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = [...range.getClientRects()].map(({ top }) => Math.round(top));
      // `numberOfLines` hides the lines below the element.
      const isTruncated = Math.min(...lineTops) >= textBottom - 1;
      const isBroken = new Set(lineTops).size > 1 && !isTruncated;
      if (isBroken && word.length <= MAX_WORD_LENGTH) brokenWords.add(word);
    }
  }
  return [...brokenWords];
}
