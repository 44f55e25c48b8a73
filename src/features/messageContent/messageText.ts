import type { Country, MessageDetail, MessageLine, QuickReply } from '@/api';
import { getFormatters, i18n, type Language } from '@/i18n';

type LineOptions = { isOwn: boolean; country: Country; language: Language };

export function describeLine(line: MessageLine, { isOwn, country, language }: LineOptions): string {
  const t = i18n.getFixedT(language, 'messages');
  const { formatInstant, formatPrice } = getFormatters(language);
  const { kind, priceCents, previousPriceCents } = line;
  const values = {
    price: formatPrice(priceCents),
    start: formatInstant(line.start, country),
  };
  if (previousPriceCents !== null && previousPriceCents !== priceCents) {
    return t('lines.priceChanged', { ...values, previousPrice: formatPrice(previousPriceCents) });
  }
  return t(kind === 'reschedule_proposed' && isOwn ? 'lines.ownProposal' : `lines.${kind}`, values);
}

type TextSource = { text?: string | null; quickReply?: QuickReply | null };

/** Returns the typed text, or the quick reply in `language`. Empty for a photo alone. */
export function getMessageText({ text, quickReply }: TextSource, language: Language): string {
  return quickReply
    ? i18n.t(`messages:quickReplies.${quickReply}`, { lng: language })
    : (text ?? '');
}

export function summarizeMessage(message: MessageDetail, language: Language): string {
  const t = i18n.getFixedT(language, 'messages');
  if (message.isHidden) return t('hidden');
  return getMessageText(message, language).replaceAll('\n', ' ') || t('photo');
}
