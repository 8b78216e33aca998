import {flattenObject} from 'es-toolkit/object/flattenObject';
import i18n from '../../src/locales/i18n';
import {LANGUAGES} from '../../src/locales/languages';
import {addTemplateCache} from '../../src/locales/template_cache';

function buildOptions(template, value) {
  const names = Array.from(template.matchAll(/{{(\w+)}}/g), match => match[1]);
  return Object.fromEntries(names.map(name => [name, value]));
}

describe.each(LANGUAGES)('the cached translator of %s', language => {
  const t = addTemplateCache(i18n.getFixedT(language));
  const templatesByKey = flattenObject(
    i18n.getResourceBundle(language, 'translation'),
  );

  it.each([2, null, '<沢田> $& {{name}} $t(common.today)'])(
    'agrees with i18n.t on every key, given the value %j',
    value => {
      const differingKeys = Object.keys(templatesByKey).filter(key => {
        const options = buildOptions(templatesByKey[key], value);
        return t(key, options) !== i18n.t(key, {...options, lng: language});
      });

      expect(differingKeys).toEqual([]);
    },
  );

  it.each([
    ['clients.count', {count: 1}],
    ['format.age', undefined],
    ['format.patterns', {returnObjects: true}],
    ['absent.key', undefined],
    ['absent.key', {defaultValue: 'default'}],
    [['absent.key', 'common.today'], undefined],
  ])('agrees with i18n.t on %j with the options %j', (key, options) => {
    expect(t(key, options)).toEqual(i18n.t(key, {...options, lng: language}));
  });
});
