import { fileURLToPath } from "node:url";
import { Eta } from "eta";
import i18next from "i18next";
import Negotiator from "negotiator";
import en from "../../../locales/en/page.js";
import fr from "../../../locales/fr/page.js";
import ja from "../../../locales/ja/page.js";
import ko from "../../../locales/ko/page.js";
import zh from "../../../locales/zh/page.js";

const TEXTS = { ja, en, zh, ko, fr };
const LANGUAGES = Object.keys(TEXTS);
const LANGUAGE_LINKS = LANGUAGES.map((code) => ({ code, name: TEXTS[code].page.language }));

const templates = new Eta({ views: fileURLToPath(new URL("views", import.meta.url)), cache: true });

// The templates escape everything that they print.
const i18n = i18next.createInstance();
await i18n.init({ resources: TEXTS, defaultNS: "page", interpolation: { escapeValue: false } });

/** The language chosen on the page, else the browser's, else Japanese. */
export const languageOf = (request) =>
  LANGUAGES.find((code) => code === request.query.lang) ?? new Negotiator(request).language(LANGUAGES) ?? LANGUAGES[0];

export function render(reply, template, view) {
  const lang = languageOf(reply.request);
  return reply
    .type("text/html; charset=utf-8")
    .header("x-robots-tag", "noindex, nofollow")
    .send(templates.render(template, { ...view, lang, languages: LANGUAGE_LINKS, t: i18n.getFixedT(lang) }));
}
