import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import account from "./en/account.json";
import common from "./en/common.json";
import destinations from "./en/destinations.json";
import inbox from "./en/inbox.json";
import quiet from "./en/quiet.json";
import settings from "./en/settings.json";
import signIn from "./en/signIn.json";
import sources from "./en/sources.json";
import watches from "./en/watches.json";

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: "en",
  initAsync: false,
  // Strings end up in text nodes, never in markup.
  interpolation: { escapeValue: false },
  resources: {
    en: {
      translation: {
        account,
        common,
        destinations,
        inbox,
        quiet,
        settings,
        signIn,
        sources,
        watches,
      },
    },
  },
});

/** For code outside React; components use `useTranslation`. */
export const { t } = i18n;
