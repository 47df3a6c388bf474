// From chances at each step along a line to letters: { text, confidence, step }.

/** The likeliest output of one step, among `candidates` if given. */
export function likeliest(chances, candidates) {
  let best = candidates?.[0] ?? 0;
  if (candidates) for (const index of candidates) best = chances[index] > chances[best] ? index : best;
  else for (let index = 1; index < chances.length; index++) best = chances[index] > chances[best] ? index : best;
  return best;
}

/** Splits a tensor whose last two dimensions are steps and outputs into one array a step. */
export function stepsOf({ data, dims }) {
  const [steps, outputs] = dims.slice(-2);
  return Array.from({ length: steps }, (_, step) => data.subarray(step * outputs, (step + 1) * outputs));
}

/** Greedy CTC decoding: output 0 is a blank, and a repeated output is one letter. */
export function decodeLetters(steps, alphabet) {
  const letters = [];
  let previous = 0;
  steps.forEach((chances, step) => {
    const best = likeliest(chances);
    if (best !== 0 && best !== previous) letters.push({ text: alphabet[best], confidence: chances[best], step });
    if (best !== 0) letters.at(-1).confidence = Math.max(letters.at(-1).confidence, chances[best]);
    previous = best;
  });
  return letters;
}
