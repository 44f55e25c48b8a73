import { useHasLargeText } from '@/components';

/** Returns the text between a date and a time span. Large text would otherwise wrap in the span. */
export function useDateSeparator(): string {
  return useHasLargeText() ? ',\n' : ', ';
}
