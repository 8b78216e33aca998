import {escape} from 'es-toolkit/string/escape';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === false ? '' : escape(String(value ?? ''));
}

/**
 * A template tag that returns `{source}`. It escapes every value that is not itself markup, joins
 * arrays, and prints nothing for null, undefined and false.
 */
export function markup(literals, ...values) {
  return new Markup(
    literals
      .map((literal, index) => literal + renderValue(values[index]))
      .join(''),
  );
}

/** Exempts `source` from escaping. It must never hold user text. */
export function trustMarkup(source) {
  return new Markup(source);
}
