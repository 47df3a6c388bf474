const WHOLE_NUMBER = /^(?:\d+|\d{1,3}(?:[,、 ]\d{3})+)$/;
const FULL_WIDTH = /[！-～￥\s]/g;

// Only width is folded. NFKC on the whole text would also turn ① and ² into digits.
const narrow = (text) => text.replace(FULL_WIDTH, (character) => character.normalize("NFKC")).trim();

/** Reads a count as people type it (`12`, `１，０００`). Anything else gives null. */
export function parseCount(text) {
  const digits = narrow(text);
  return WHOLE_NUMBER.test(digits) ? Number(digits.replace(/\D/g, "")) : null;
}

/** Reads an amount as people type it (`￥５００`, `500円`, `¥1,000-`). Anything else gives null. */
export const parseYen = (text) =>
  parseCount(narrow(text).replace(/^(?:[¥\\]|JPY)|(?:[円¥元엔ー−-]|日元|yens?|JPY)$/gi, ""));

/** Reads a percentage with up to two decimals (`8`, `９．２％`, `5,5`) as hundredths of a percent, or null. */
export function parseRate(text) {
  const match = /^(\d+)(?:[.,。](\d{1,2}))? ?%?$/.exec(narrow(text));
  return match && Number(match[1]) * 100 + Number((match[2] ?? "").padEnd(2, "0"));
}

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

/** Yen are written the same way in every language, so that buyer and seller read the same figure. */
export const formatYen = (amount) => `${amount < 0 ? "-" : ""}¥${formatCount(Math.abs(amount))}`;

export const formatRate = (rate) => `${rate / 100}%`;
