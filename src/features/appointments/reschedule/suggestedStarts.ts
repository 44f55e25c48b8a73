const SUGGESTION_COUNT = 4;

/** Divides the sorted `starts` into equal groups, and returns the middle start of each. */
function spreadStarts(starts: string[]): string[] {
  const groupSize = starts.length / SUGGESTION_COUNT;
  const indexes = Array.from({ length: SUGGESTION_COUNT }, (_, index) =>
    Math.floor((index + 0.5) * groupSize),
  );
  return starts.filter((_, index) => indexes.includes(index));
}

/** Returns up to four of the sorted `starts`: those spread over the day, and the one nearest to `target`. */
export function suggestStarts(starts: string[], target: Date): string[] {
  if (starts.length <= SUGGESTION_COUNT) return starts;
  const getDistance = (start: string): number => Math.abs(Date.parse(start) - target.getTime());
  const findNearest = (candidates: string[]): string =>
    candidates.reduce((best, start) => (getDistance(start) < getDistance(best) ? start : best));
  const suggestions = spreadStarts(starts);
  const replacedStart = findNearest(suggestions);
  return suggestions.map((start) => (start === replacedStart ? findNearest(starts) : start));
}
