import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { ENGLISH_RESOURCES } from './resources'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof ENGLISH_RESOURCES
  }
}

export const i18n = createInstance()

// Hermes has no Intl.PluralRules. i18next then selects between `_one` and `_other`, which is
// correct for English; a language with more plural forms needs a polyfill.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: ENGLISH_RESOURCES },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
})
