/** Shared by sending, editing and withdrawing, so that each removes the retry of an earlier one. */
export function getOfferWriteId(requestId: string): string {
  return `offer:${requestId}`;
}
