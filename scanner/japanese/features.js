/** The recogniser's picture of each 8 pixels along a line, before it decides on letters: 480 numbers a step. */
export const FEATURES = "p2o.AveragePool.1";

const field = (number, bytes) => [(number << 3) | 2, bytes.length, ...bytes];
const [GRAPH, OUTPUT, NAME] = [7, 12, 1];

/** PP-OCR's recogniser with `FEATURES` as one more output. Protocol buffers merge when joined end to end. */
export function withFeatures(model) {
  const addition = field(GRAPH, field(OUTPUT, field(NAME, new TextEncoder().encode(FEATURES))));
  const joined = new Uint8Array(model.length + addition.length);
  joined.set(model);
  joined.set(addition, model.length);
  return joined;
}
