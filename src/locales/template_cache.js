import {memoize} from 'es-toolkit/function/memoize';
import i18n, {NAMESPACE} from './i18n';

// The options of `t` that mean more than a value to interpolate.
// prettier-ignore
const RESERVED_OPTIONS = new Set([
  'context', 'count', 'defaultValue', 'fallbackLng', 'interpolation', 'joinArrays', 'keyPrefix',
  'keySeparator', 'lng', 'lngs', 'ns', 'nsSeparator', 'postProcess', 'replace', 'returnDetails',
  'returnObjects', 'skipInterpolation',
]);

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
 * Returns a translator with the results of `t`, for documents with thousands of texts. On Hermes, `t`
 * spends most of its time copying its options, so a text that only interpolates values bypasses it.
 */
export function addTemplateCache(t) {
  const language = t('format.language');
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
