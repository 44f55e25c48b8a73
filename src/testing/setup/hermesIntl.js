// Removes the Intl APIs that Node has and Hermes lacks, so that a test fails where a phone would.
const MISSING_CONSTRUCTORS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const name of MISSING_CONSTRUCTORS) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;
