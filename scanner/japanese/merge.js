// Joins what PP-OCR read with what the Japanese layer saw. The layer finds the centre of every full-width letter and
// names those that PP-OCR lacks; PP-OCR names the other kanji, and reads Latin letters and digits alone.
import { likeliest } from "../read/decode.js";
import { ALPHABET, GAP, everydayKanji, NARROW_LETTER, OTHER_KANJI } from "./alphabet.js";
import { settleTwins } from "./twins.js";

const LEAST_CHANCE_OF_A_LETTER = 0.5;
/** Centres of two letters are at least this many steps apart. */
const LEAST_PITCH = 3;
/** PP-OCR reports a letter up to this many steps from its centre. */
const REACH = 2;
const SURE = 0.9;
const LEAST_CHANCE_OF_A_DROPPED_LETTER = 0.03;

const isWide = ({ text }) => /[\p{Script=Han}\p{Script=Katakana}\p{Script=Hiragana}]/u.test(text);
const isAlphanumeric = ({ text }) => /[a-z\d@+/]/i.test(text);

function findCentres(steps) {
  const peaks = steps
    .map((chances, step) => {
      const output = OTHER_KANJI + likeliest(chances.subarray(OTHER_KANJI));
      return { step, output, confidence: chances[output], presence: 1 - chances[GAP] - chances[NARROW_LETTER] };
    })
    .filter(({ presence }) => presence > LEAST_CHANCE_OF_A_LETTER)
    .sort((a, b) => b.confidence + b.presence - a.confidence - a.presence);
  const centres = [];
  for (const peak of peaks) {
    const clashes = ({ step, output }) =>
      Math.abs(step - peak.step) < (output === peak.output || peak.confidence < SURE ? LEAST_PITCH : LEAST_PITCH - 1);
    if (!centres.some(clashes)) centres.push(peak);
  }
  return centres;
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
  const narrowOutputs = outputsWhere((letter) => /^[A-Za-z\d]$/.test(letter));

  function likeliestKanji(steps, centre) {
    return steps
      .slice(Math.max(0, centre - 1), centre + 2)
      .map((chances) => {
        const output = likeliest(chances, kanjiOutputs);
        return { text: alphabet[output], confidence: chances[output] };
      })
      .reduce((a, b) => (a.confidence > b.confidence ? a : b));
  }

  function name({ step, output, confidence }, rivals, steps) {
    const rival = rivals.find(isWide);
    const sure = rival?.confidence > SURE;
    if (output !== OTHER_KANJI) {
      const overruled = sure && rival.confidence > confidence + (everyday.has(rival.text) ? 0.1 : 0.6);
      return overruled ? { ...rival, step } : { text: ALPHABET[output], confidence, step };
    }
    // PP-OCR leans to simplified Chinese, so an everyday kanji wins even as a distant second.
    const kanji = likeliestKanji(steps, step);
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
    const merged = [...named, ...kept, ...recovered].sort((a, b) => a.step - b.step);
    const settled = [...settleTwins(merged.map(({ text }) => text).join(""))];
    return merged.map((letter, index) => ({ ...letter, text: settled[index] }));
  };
}
