// "eleni@example.com", and as people spell it to pass a filter: "eleni (at) example.com".
const EMAIL_PATTERN = /\S\s?(?:@|[([]at[)\]])\s?[^\s@]+\.[^\s\d.]{2,}/i;
// Greek and Dutch numbers have 10 digits, or 9 after the Dutch country code.
const PHONE_PATTERN = /\d(?:[\s().\u2010-\u2013-]{0,3}\d){8,}/;
const DATE_PATTERN = /\b(?:\d{1,2}[./-]\d{1,2}[./-]20\d\d|20\d\d-\d\d-\d\d)\b/g;

/** Whether `text` seems to hold a phone number or an email address. */
export function hasContactDetails(text: string): boolean {
  // Pasted numbers contain direction marks, and some keyboards type full-width digits.
  const plainText = text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '');
  return EMAIL_PATTERN.test(plainText) || PHONE_PATTERN.test(plainText.replace(DATE_PATTERN, '/'));
}
