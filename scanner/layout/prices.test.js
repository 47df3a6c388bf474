import assert from "node:assert/strict";
import { test } from "node:test";
import { findPrices, tidy } from "./prices.js";
import { kindOf, nameIn } from "./wording.js";

const pricesIn = (text) => findPrices(tidy(text)).map(({ price }) => price);

function check(cases, read) {
  for (const [text, expected] of Object.entries(cases)) assert.deepEqual(read(text), expected, text);
}

test("a price's neighbours do not join it", () => {
  check(
    {
      "既刊 Vol.2 500円": [500],
      "既刊Vol.2500円": [500],
      "新刊①500円": [500],
      "B5/28P R18 ¥1.000": [1000],
      "C109 東A-12b 12/31": [],
      "ペーパー 無配": [0],
      "第2 500円": [500],
    },
    pricesIn,
  );
});

test("prices read in the ways that sellers write them", () => {
  check(
    {
      "¥1,000": [1000],
      "¥1.000-": [1000],
      "3.000yen": [3000],
      "2000yen/枚": [2000],
      "1000円！！": [1000],
      "５００円": [500],
      五〇〇円: [500],
      千二百円: [1200],
      "1万2000円": [12_000],
      "\\5OO": [500],
      "1 500 ¥": [1500],
      "800엔": [800],
      "400日元": [400],
      無料配布: [0],
      "紙1000円/電子800円": [1000, 800],
      "1500円→1200円": [1200],
    },
    pricesIn,
  );
});

test("other numbers are not prices", () => {
  const texts =
    "I03a|500ml|全7種|¥500引き|100×148mm|H150|200P|2026年|※1万円札はご遠慮ください|100円玉不足|2000円以上で特典|送料無料|Vol.100|300部限定";
  for (const text of texts.split("|")) assert.deepEqual(pricesIn(text), [], text);
});

test("a price with no mark is doubted", () => {
  check({ "500月": true, 500: true, "500円": false }, (text) => findPrices(text)[0].doubtful);
});

test("a name loses its trimmings and nothing else", () => {
  check(
    {
      "『港の本』": "港の本",
      "【新刊】夜の庭": "夜の庭",
      新刊セット: "新刊セット",
      "イラスト集「星」": "星",
      "夜の庭 B5/28P": "夜の庭",
      "缶バッジ(全7種)": "缶バッジ",
      A4クリアファイル: "A4クリアファイル",
      "ポストカード 3枚セット": "ポストカード 3枚セット",
      "Cartes « Forêt »": "Cartes « Forêt »",
    },
    nameIn,
  );
});

test("text is sorted by its wording", () => {
  check(
    {
      "B5|本文モノクロ40p": "spec",
      会場頒価: "label",
      既刊: "badge",
      "C109 新刊": "badge",
      "著:山田": "aside",
      フルカラーイラスト本: "aside",
      "東A-12b": "space",
      "C109 2日目": "event",
      お品書き: "heading",
      "①画集": "bullet",
      B2タペストリー: "title",
    },
    kindOf,
  );
});
