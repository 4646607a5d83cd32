// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./en";
import { ko } from "./ko";

export type Language = "en" | "ko";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === "ko" ? "ko" : "en";
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: getDeviceLanguage(),
  fallbackLng: "en",
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
