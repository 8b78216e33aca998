// Hermes lacks these constructors. Without them a library takes the same fallback as on a phone;
// i18next, for example, then applies English plural rules to Japanese.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
