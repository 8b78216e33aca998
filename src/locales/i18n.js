import {createInstance} from 'i18next';
import en from './en';
import ja from './ja';

const i18n = createInstance();

i18n.init({
  lng: 'ja',
  fallbackLng: false,
  resources: {ja: {translation: ja}, en: {translation: en}},
  // Text is escaped where it becomes markup, not here.
  interpolation: {escapeValue: false},
});

export default i18n;
