// Joins what PP-OCR read with what the Japanese layer saw. The layer finds the centre of every full-width letter and
// names those that PP-OCR lacks; PP-OCR names the other kanji, and reads Latin letters and digits alone.
import { likeliest } from "../read/decode.js";
import { ALPHABET, GAP, everydayKanji, NARROW_LETTER, OTHER_KANJI } from "./alphabet.js";
import { settleTwins } from "./twins.js";

const LEAST_CHANCE_OF_A_LETTER = 0.4;
/** Centres of two letters are at least this many steps apart. */
const LEAST_PITCH = 3;
/** PP-OCR reports a letter up to this many steps from its centre. */
const REACH = 2;
const SURE = 0.9;
const LEAST_CHANCE_OF_A_DROPPED_LETTER = 0.03;

const isWide = ({ text }) => /[\p{Script=Han}\p{Script=Katakana}\p{Script=Hiragana}]/u.test(text);
const isAlphanumeric = ({ text }) => /[a-z\d@+/]/i.test(text);

// The layer was trained on every letter equally often. These are the rarer ones in real text, which blur turns others into.
const RARITY = [
  [/[ぱぴぷぺぽぢづヂヅヲゥヴ〇々]/, 0.15],
  [/[がぎぐげござじずぜぞだでどばびぶべぼガギゲザゼゾヅビボ]/, 0.35],
];
const PRIORS = ALPHABET.map((letter) => RARITY.find(([pattern]) => pattern.test(letter))?.[1] ?? 1);

function findCentres(steps) {
  const presence = steps.map((chances) => 1 - chances[GAP] - chances[NARROW_LETTER]);
  const peaks = steps
    .flatMap((chances, step) => {
      if (presence[step] < LEAST_CHANCE_OF_A_LETTER) return [];
      const weighed = chances.map((chance, output) => (output < OTHER_KANJI ? 0 : chance * PRIORS[output]));
      const output = likeliest(weighed);
      return { step, output, confidence: chances[output] };
    })
    .sort((a, b) => b.confidence + presence[b.step] - a.confidence - presence[a.step]);
  const areApart = (a, b) => {
    const distance = Math.abs(a.step - b.step);
    if (distance !== LEAST_PITCH - 1) return distance >= LEAST_PITCH;
    const dips = presence[(a.step + b.step) / 2] < 0.7 * presence[a.step];
    return dips || (a.output !== b.output && a.confidence > SURE);
  };
  const centres = [];
  for (const peak of peaks) if (centres.every((centre) => areApart(peak, centre))) centres.push(peak);
  return centres;
}

/** Whatever stands before the zeros of an amount is a digit, though ワ looks like 7 and ら like 5. */
function mendAmounts(letters, steps, alphabet, digitOutputs) {
  const text = letters.map((letter) => letter.text).join("");
  const places = [...text.matchAll(/[^\d０-９〇Oo,.，一ー【】二三四五六七八九¥￥ ](?=[0０O〇]{2,3}(?:円|yen))/g)].map(
    ({ index }) => index,
  );
  return letters.map((letter, index) => {
    if (!places.includes(index)) return letter;
    const digit = likeliestNear(steps, letter.step, alphabet, digitOutputs);
    return digit.confidence > LEAST_CHANCE_OF_A_DROPPED_LETTER
      ? { ...letter, text: digit.text, confidence: 0.3 }
      : letter;
  });
}

function likeliestNear(steps, centre, alphabet, outputs) {
  return steps
    .slice(Math.max(0, centre - 1), centre + 2)
    .map((chances) => {
      const output = likeliest(chances, outputs);
      return { text: alphabet[output], confidence: chances[output] };
    })
    .reduce((a, b) => (a.confidence > b.confidence ? a : b));
}

/** Next to kana, PP-OCR often stays silent on a digit or capital that it saw. The layer says where one is. */
function recoverNarrow(letters, steps, layerSteps, alphabet, outputs) {
  const found = [];
  const guesses = steps
    .flatMap((chances, step) =>
      layerSteps[step][NARROW_LETTER] > 0.6 ? [{ step, output: likeliest(chances, outputs) }] : [],
    )
    .map(({ step, output }) => ({ text: alphabet[output], confidence: steps[step][output], step }))
    .filter(({ confidence }) => confidence > LEAST_CHANCE_OF_A_DROPPED_LETTER)
    .sort((a, b) => b.confidence - a.confidence);
  for (const guess of guesses) {
    const taken = ({ text, step }) => text !== " " && Math.abs(step - guess.step) <= 1;
    if (![...letters, ...found].some(taken)) found.push({ ...guess, confidence: Math.max(guess.confidence, 0.5) });
  }
  return found;
}

/** Returns `merge(letters, steps, layerSteps)` for a recogniser with this alphabet. */
export function japaneseMerger(alphabet) {
  const everyday = new Set(everydayKanji());
  const outputsWhere = (test) => alphabet.flatMap((letter, index) => (test(letter) ? [index] : []));
  const kanjiOutputs = outputsWhere((letter) => everyday.has(letter));
  const digitOutputs = outputsWhere((letter) => /^[1-9]$/.test(letter));
  const narrowOutputs = outputsWhere((letter) => /^[A-Za-z\d]$/.test(letter));

  function name({ step, output, confidence }, rivals, steps) {
    const rival = rivals.find(isWide);
    const sure = rival?.confidence > SURE;
    if (output !== OTHER_KANJI) {
      const overruled = sure && rival.confidence > confidence + (everyday.has(rival.text) ? 0.1 : 0.6);
      return overruled ? { ...rival, step } : { text: ALPHABET[output], confidence, step };
    }
    // PP-OCR leans to simplified Chinese, so an everyday kanji wins even as a distant second.
    const kanji = likeliestNear(steps, step, alphabet, kanjiOutputs);
    if (sure && kanji.confidence < 0.005) return { ...rival, step };
    return { ...kanji, confidence: Math.max(kanji.confidence, sure ? 0.7 : confidence / 3), step };
  }

  return function merge(letters, steps, layerSteps) {
    const centres = findCentres(layerSteps).filter(
      // Full-width digits and capitals can pass for marks, which PP-OCR's certainty overrules.
      ({ step, confidence, output }) =>
        !letters.some(
          (letter) =>
            isAlphanumeric(letter) &&
            Math.abs(letter.step - step) <= 1 &&
            letter.confidence > SURE &&
            (confidence < SURE || output === OTHER_KANJI),
        ),
    );
    const covers = (centre, letter) => {
      // PP-OCR reports a long vowel as a hyphen, anywhere along its length.
      if (letter.text === "-" && ALPHABET[centre.output] === "ー") return Math.abs(centre.step - letter.step) <= REACH;
      const narrow = !isWide(letter) && (letter.text === " " || layerSteps[letter.step][NARROW_LETTER] > 0.3);
      return Math.abs(centre.step - letter.step) <= (narrow ? 0 : isWide(letter) ? REACH : 1);
    };
    const nearest = (letter) =>
      centres.reduce((a, b) => (Math.abs(a.step - letter.step) <= Math.abs(b.step - letter.step) ? a : b));
    const named = centres.map((centre) =>
      name(
        centre,
        letters.filter((letter) => covers(centre, letter) && nearest(letter) === centre),
        steps,
      ),
    );
    const kept = letters.filter((letter) => !centres.some((centre) => covers(centre, letter)));
    const recovered = recoverNarrow([...named, ...kept], steps, layerSteps, alphabet, narrowOutputs);
    const inOrder = [...named, ...kept, ...recovered]
      .sort((a, b) => a.step - b.step)
      // A serif 1 can be reported twice, once as a letter.
      .filter(
        ({ text, confidence }, index, all) => !(/[Il]/.test(text) && confidence < 0.7 && all[index + 1]?.text === "1"),
      );
    const merged = mendAmounts(inOrder, steps, alphabet, digitOutputs);
    const settled = [...settleTwins(merged.map(({ text }) => text).join(""))];
    return merged.map((letter, index) => ({ ...letter, text: settled[index] }));
  };
}
