// PP-OCRv4: the detector finds lines, and the recogniser reads them, with our own layer on top for Japanese.
import { DetectionService, Image } from "paddleocr";
import { FEATURES } from "../japanese/features.js";
import { japaneseMerger } from "../japanese/merge.js";
import { decodeLetters, stepsOf } from "./decode.js";
import { release } from "./release.js";

const DETECTION = { channelOrder: "bgr", boxScoreThreshold: 0.5, unclipRatio: 1.8 };

export function toTensor(ort, { width, height, data }) {
  const area = width * height;
  const values = new Float32Array(3 * area);
  for (let pixel = 0; pixel < area; pixel++) {
    for (let plane = 0; plane < 3; plane++) values[plane * area + pixel] = data[pixel * 4 + 2 - plane] / 127.5 - 1;
  }
  return new ort.Tensor("float32", values, [1, 3, height, width]);
}

/** `asset(name)` gives the bytes of a model. */
export async function loadPaddle(ort, asset) {
  async function open(model) {
    const session = await ort.InferenceSession.create(model, { enableMemPattern: false, intraOpNumThreads: 1 });
    release(model);
    return session;
  }
  const detector = new DetectionService(ort, await open(await asset("detector")), DETECTION);

  async function loadReader() {
    const alphabet = [
      "",
      ...new TextDecoder()
        .decode(await asset("alphabet"))
        .trimEnd()
        .split("\n"),
      " ",
    ];
    return {
      alphabet,
      merge: japaneseMerger(alphabet),
      recogniser: await open(await asset("recogniser")),
      japaneseLayer: await open(await asset("japanese-layer")),
    };
  }
  // Wasm memory never shrinks. Loaded after the first detection, the reader reuses what that has freed.
  let reader;

  return {
    /** Four corners for each line in a picture whose sides are multiples of 32. */
    async detect({ width, height, data }) {
      const boxes = await detector.run(new Image(width, height, 4, data), { inputShape: [3, height, width] });
      return boxes.map(({ points }) => points);
    },

    /** The letters of a strip. Each one's `at` is its place along the strip, from 0 to 1. */
    async read(strip, japanese) {
      const { alphabet, merge, recogniser, japaneseLayer } = await (reader ??= loadReader());
      const x = toTensor(ort, strip);
      const outputs = await recogniser.run({ x });
      const steps = stepsOf(outputs[recogniser.outputNames[0]]);
      let letters = decodeLetters(steps, alphabet);
      if (japanese) {
        const { chances } = await japaneseLayer.run({ features: outputs[FEATURES] });
        letters = merge(letters, steps, stepsOf(chances));
        release(chances.data);
      }
      release(x.data, ...Object.values(outputs).map(({ data }) => data));
      return letters.map(({ text, confidence, step }) => ({ text, confidence, at: (step + 0.5) / steps.length }));
    },
  };
}
