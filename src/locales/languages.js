export const LANGUAGES = ['ja', 'en'];

/** Returns the app language for `locale`, a BCP 47 tag such as 'ja-JP'. */
export function resolveLanguage(locale) {
  return locale.split('-')[0] === 'ja' ? 'ja' : 'en';
}
