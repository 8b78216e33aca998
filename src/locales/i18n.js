import {createInstance} from 'i18next';
import en from './en';
import ja from './ja';

export const NAMESPACE = 'translation';

const i18n = createInstance();

i18n.init({
  lng: 'ja',
  fallbackLng: false,
  resources: {ja: {[NAMESPACE]: ja}, en: {[NAMESPACE]: en}},
  // Text is escaped where it becomes markup, not here.
  interpolation: {escapeValue: false},
});

export default i18n;
