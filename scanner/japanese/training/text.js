// Training text is random letters in word-like runs, so the layer learns shapes and no vocabulary.
import { HIRAGANA, everydayKanji, KANJI, KATAKANA, MARKS } from "../alphabet.js";

const OTHER_KANJI = everydayKanji().filter((letter) => !KANJI.includes(letter));
// Shapes that pass for kana, and so need more examples.
const PLAIN_KANJI = [..."一二三十人入力口工才夕卜八千日月木本大小上下中山川子女手刊七九五六四百"];
const LATIN = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
const LOWER = [..."aabcdeeefghiijklmnnoopqrrssttuvwxyz"];

/** About `length` letters. */
export function randomText({ pick, whole, chance }, length) {
  const run = (letters, most) => Array.from({ length: whole(1, most) }, () => pick(letters)).join("");
  const amount = () => (whole(1, 40) * pick([50, 100, 100])).toLocaleString("en", { useGrouping: chance(0.5) });
  const kanji = () => run([pick(KANJI), pick(KANJI), pick(KANJI), pick(OTHER_KANJI)], 1);
  const parts = [
    [6, () => run(HIRAGANA, 4)],
    [4, () => run([...KATAKANA, ..."ーーーッンン"], 6)],
    [9, () => kanji() + kanji()],
    [2, () => run(PLAIN_KANJI, 2)],
    [3, () => pick(MARKS)],
    [1, () => (chance(0.6) ? `${amount()}円` : `¥${amount()}${pick(["", "-"])}`)],
    [1, () => (chance(0.5) ? run(LATIN, 4) : pick(LATIN) + run(LOWER, 6))],
    [1, () => run([..."0123456789/!?()+&:.-  "], 3)],
  ].flatMap(([share, make]) => Array(share).fill(make));
  let text = "";
  while (text.length < length) text += pick(parts)();
  return [...text];
}
