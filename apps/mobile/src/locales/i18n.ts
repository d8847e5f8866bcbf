import i18next, { type Resource } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { files } from './files';

const resources: Resource = {};
for (const path of files.keys()) {
  const [, language = '', namespace = ''] = path.split(/[/.]+/);
  resources[language] = { ...resources[language], [namespace]: files(path) };
}

export const i18n = i18next.createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React already shows all text as text.
  interpolation: { escapeValue: false },
});
