// Finds the prices in one line of recognised text.
import { LIMITS } from "../../core/limits.js";

const KANJI_DIGITS = "〇一二三四五六七八九";
const KANJI_UNITS = { 十: 10, 百: 100, 千: 1000, 万: 10_000 };
const KANJI_LOOKALIKES = { ー: "一", "-": "一", ニ: "二", ハ: "八", O: "〇", o: "〇", 0: "〇", "○": "〇", "◯": "〇" };

const NUMBER = String.raw`\d{1,3}(?:[,.] ?\d{3}| 000| \d00(?= ?¥))+(?!\d)|\d+`;
const AMOUNT = new RegExp(
  String.raw`(?<prefix>(?:[¥\\]|JPY) ?)?(?<digits>(?:\d万)?(?:${NUMBER})万?|[${KANJI_DIGITS}十百千万]+(?=円))` +
    String.raw`(?<suffix> ?(?:[円圓엔]|えん|日[元圆]|元|y?en\b|yens|JPY|[¥Y](?! ?[\da-z])))?(?:[.,]?[-ー−](?!\d))?`,
  "gi",
);
const FREE =
  /無料配布|無料頒布|無配|(?<!送料|入場|は)無料(?![でのに])|ご自由にお[持取]\S*|免费|免費|무료(?: ?배포)?|^[^\p{L}\p{N}]*(?:take )?free[^\p{L}\p{N}]*$|\bfree$|\bgratuite?s?\b/giu;

// A discount, a banknote or a threshold, or an old price with an arrow to the new one.
const NOT_A_PRICE_AFTER =
  /^ ?(?:引|割|OFF|オフ|お[得ト]|おと|札|礼|机|杜|玉|王|硬貨|以|未満|ごと|毎|分|相当|単位|まで|安|[→⇒]|のところ|할인|이상|优惠|纸币|bills?|notes?|coins?|de r[ée]duction)/i;
const NOT_A_PRICE_BEFORE =
  /(?:通常(?:価格|合計)?|単品合計|総額|(?:通販|書店|委託)(?:価格|では?|は)?|送料|手数料|税抜|save|\+)[ :(]*$/i;
// An amount that runs straight on into a sentence, as in 100円玉があると助かります with its 玉 misread.
const MID_SENTENCE = /^\p{Script=Han}{0,2}\p{Script=Hiragana}\S{5}/u;
const SENTENCE_END = /(?:ください|下さい|ます|ません|でした)[^\p{L}\p{N}]*$/u;
const SHARED_BEFORE = /(?:各種?|すべて|全て|全品|どれでも|一律|均一|ALL|each|각|每\S)[ :]*$/i;
const SHARED_AFTER = /^[ /(]*(?:均一|each|ea\b|chacun|l'unité)/i;
const NUMBERED = /(?:vol\.?|no\.|#)$/i;

// With its mark missing or misread, an amount must be round and end its line, bar one stray letter.
const STRAY_END =
  /^(?:[^\d\spPgｇ枚部個冊本名人年号字頁曲種話%/:]{0,1}|[^\p{L}\p{N}]*(?:税込[^\p{L}\p{N}]*)?|[ .]?\S?e?n)[!\s]*$/u;
const LETTER_JUST_BEFORE = /(?:[A-XZa-z\d/:.×#@_-])$/;
const MISREAD_PREFIX = /(?:^|(?<= ))[Y半羊Vv*]$/;

function kanjiValue(text) {
  let [total, run] = [0, 0];
  for (const letter of text) {
    const unit = KANJI_UNITS[letter];
    if (unit) [total, run] = [total + (run || 1) * unit, 0];
    else if (/\d/.test(letter)) run = run * 10 + Number(letter);
    else if (KANJI_DIGITS.includes(letter)) run = run * 10 + KANJI_DIGITS.indexOf(letter);
  }
  return total + run;
}

/** Folds width and mends look-alike digits, keeping every letter in its place. ① stays, or it would join a price. */
export const tidy = (text) =>
  text
    .replace(/[！-～￥\s]/g, (letter) => letter.normalize("NFKC"))
    .replace(/[力カ]?[-一ー](?=ド)/g, (run) => "カー".slice(-run.length))
    .replace(/[一二三四五六七八九ーニハ-][一二三四五六七八九ニハ]?[〇Oo0○◯]{2,}(?=円)/g, (run) =>
      run.replace(/./g, (letter) => KANJI_LOOKALIKES[letter] ?? letter),
    )
    .replace(/(?<=\d[,.]?)[Oo〇0]{1,4}(?![A-XZa-xz]{2})/g, (run) => "0".repeat(run.length));

function readAmount(text, { 0: whole, index, groups: { prefix, digits, suffix } }) {
  const before = text.slice(0, index);
  const after = text.slice(index + whole.length);
  if (NOT_A_PRICE_AFTER.test(after) || MID_SENTENCE.test(after) || NOT_A_PRICE_BEFORE.test(before)) return [];

  // "Vol.2 500円" with its space lost.
  const volume = !prefix && NUMBERED.test(before) && /^\d[1-9]\d\d/.test(digits) ? 1 : 0;
  const price = kanjiValue(digits.slice(volume));
  const marked = Boolean(prefix || suffix);
  const round = price >= 100 && price <= 50_000 && price % 50 === 0 && !digits.startsWith("0");
  if (marked ? price > LIMITS.price || (price > 0 && price < 10) || /^0\d/.test(digits) : !round) return [];
  const misreadPrefix = !prefix && MISREAD_PREFIX.test(before);
  if (!marked && (!STRAY_END.test(after) || (LETTER_JUST_BEFORE.test(before) && !misreadPrefix))) return [];

  return {
    price,
    marked,
    doubtful: !marked || volume > 0 || price % 10 !== 0,
    shared: SHARED_BEFORE.test(before) || SHARED_AFTER.test(after),
    start: index + volume - Number(misreadPrefix),
    end: marked ? index + whole.length : text.length,
  };
}

/** The prices in a tidied line, in order, as `{price, start, end, marked, doubtful, shared}`. */
export function findPrices(text) {
  const amounts = [...text.matchAll(AMOUNT)].flatMap((match) => readAmount(text, match));
  const isSentence = SENTENCE_END.test(text) && text.length > 14;
  if (isSentence) return [];
  if (amounts.length > 0) return amounts;
  // Plainly a price, but not a readable one. It gives a row for the seller to fill in.
  const unread = /[^\s\d]00円$|^¥(?!\d\d)\S{2,5}$/.exec(text);
  if (unread)
    return [{ price: null, marked: true, doubtful: true, shared: false, start: unread.index, end: text.length }];
  const [free] = text.matchAll(FREE);
  if (!free || /購入|付き|プレゼント/.test(text) || text.length - free[0].length > 16) return [];
  return [
    {
      price: 0,
      marked: true,
      doubtful: false,
      shared: false,
      free: true,
      start: free.index,
      end: free.index + free[0].length,
    },
  ];
}
