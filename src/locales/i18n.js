import {memoize} from 'es-toolkit/function/memoize';
import {createInstance} from 'i18next';
import en from './en';
import ja from './ja';

const NAMESPACE = 'translation';
// The options of `t` that mean more than a value to interpolate.
// prettier-ignore
const RESERVED_OPTIONS = new Set([
  'context', 'count', 'defaultValue', 'fallbackLng', 'interpolation', 'joinArrays', 'keyPrefix',
  'keySeparator', 'lng', 'lngs', 'ns', 'nsSeparator', 'postProcess', 'replace', 'returnDetails',
  'returnObjects', 'skipInterpolation',
]);

const i18n = createInstance();

i18n.init({
  lng: 'ja',
  fallbackLng: false,
  resources: {ja: {[NAMESPACE]: ja}, en: {[NAMESPACE]: en}},
  // Text is escaped where it becomes markup, not here.
  interpolation: {escapeValue: false},
});

/** Returns a function from a key to its text in `language`, or to null when it is absent or nests. */
const getTemplateFinder = memoize(language =>
  memoize(key => {
    const resource = i18n.getResource(language, NAMESPACE, key);
    return typeof resource === 'string' && !resource.includes('$t(')
      ? resource
      : null;
  }),
);

function hasOnlyValues(options) {
  return (
    !options || !Object.keys(options).some(name => RESERVED_OPTIONS.has(name))
  );
}

/**
 * Returns a translator with the results of `t`, the translator of `language`. On Hermes, `t` spends
 * most of its time copying its options, so a text that only interpolates values bypasses it.
 */
function addTemplateCache(t, language) {
  const findTemplate = getTemplateFinder(language);
  return function translate(key, options) {
    const template =
      typeof key === 'string' && hasOnlyValues(options)
        ? findTemplate(key)
        : null;
    if (template === null) {
      return t(key, options);
    }
    return template.includes('{{')
      ? i18n.services.interpolator.interpolate(
          template,
          options ?? {},
          language,
          options,
        )
      : template;
  };
}

// Screens, through useTranslation, and documents both get their translators from this method.
const getUncachedT = i18n.getFixedT;
i18n.getFixedT = (language, namespace, keyPrefix, ...otherArguments) => {
  const t = getUncachedT(language, namespace, keyPrefix, ...otherArguments);
  return language && !keyPrefix ? addTemplateCache(t, language) : t;
};

export default i18n;
