// Letters such as 口 and ロ, or お and ぉ, look the same on their own, so their neighbours decide.

const KATAKANA_TWINS = Object.fromEntries(
  "一ー 力カ 口ロ 工エ 夕タ 卜ト 二ニ 八ハ 才オ へヘ べベ ぺペ".split(" ").map((pair) => [...pair]),
);
const PLAIN_TWINS = Object.fromEntries(Object.entries(KATAKANA_TWINS).map(([plain, katakana]) => [katakana, plain]));
const TWINS = Object.entries(KATAKANA_TWINS).flat().join("");
const KATAKANA_RUN = new RegExp(`[ァ-ヴ${TWINS}]+`, "g");

/** The letters that each small kana may follow. Anywhere else it is the full-size letter, which is next in Unicode. */
const SMALL_AFTER = {
  ぁぃぅぇぉ: "ふ",
  ゃゅょ: "きぎしじちぢにひびぴみり",
  ァィゥェォ: "ウヴクシジチツテデトドフイ",
  ャュョ: "キギシジチヂテデニヒビピフミリ",
};

const swap = (text, twins) => [...text].map((letter) => twins[letter] ?? letter).join("");

function settleRun(run, at, text) {
  const certain = [...run].some((letter) => !TWINS.includes(letter));
  const before = text[at - 1] ?? "";
  if (run.length === 1 && !certain)
    return run === "ー" && /[ぁ-ん]/.test(before) ? run : run === "卜" ? "ト" : swap(run, PLAIN_TWINS);
  if (!certain && !/[卜ト]/.test(run)) return run;
  // A katakana word does not open with a long vowel, and 一 before another kanji is the number.
  const startsWord = /^\p{Script=Han}/u.test(text.slice(at + run.length));
  return swap(run, KATAKANA_TWINS)
    .replace(/^ー/, "一")
    .replace(/ー$/, startsWord && run.endsWith("一") ? "一" : "ー");
}

function settleSize(letter, at, text) {
  const allowed = Object.entries(SMALL_AFTER).find(([small]) => small.includes(letter))[1];
  return allowed.includes(text[at - 1]) ? letter : String.fromCharCode(letter.charCodeAt(0) + 1);
}

/** The same number of letters, with look-alikes settled. */
export const settleTwins = (text) =>
  text
    .replace(KATAKANA_RUN, settleRun)
    .replace(/[ぁぃぅぇぉゃゅょァィゥェォャュョ]/g, settleSize)
    .replace(/[ー【】…―-](?=[〇O][〇O]|[一二三四五六七八九][〇O])/g, "一")
    .replace(/(?<=[一二三四五六七八九])[〇O]+(?=円)/g, (zeros) => "〇".repeat(zeros.length))
    .replace(/(?<=[ァ-ヴ力])-(?=[ァ-ヴ])/g, "ー")
    .replace(/(?<=[ァ-ヴ])し(?=[ァ-ヴ])/g, "レ")
    .replace(/力(?=ー)/g, "カ")
    .replace(/(?<=セ)ツ(?=ト)/g, "ッ");
