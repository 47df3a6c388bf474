// PP-OCRv4: the detector finds lines, and the recogniser reads them, with our own layer on top for Japanese.
import { DetectionService, Image } from "paddleocr";
import { FEATURES, withFeatures } from "../japanese/features.js";
import { japaneseMerger } from "../japanese/merge.js";
import { decodeLetters, stepsOf } from "./decode.js";
import { frameOfQuad } from "./frames.js";

const DETECTION = { channelOrder: "bgr", limitType: "resize_long", boxScoreThreshold: 0.5, unclipRatio: 1.8 };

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
  // Without planned blocks, the memory of one large picture is reused for the many small strips that follow.
  const open = (model) => ort.InferenceSession.create(model, { enableMemPattern: false, intraOpNumThreads: 1 });
  const detector = new DetectionService(ort, await open(await asset("detector")), DETECTION);
  const recogniser = await open(withFeatures(await asset("recogniser")));
  const japaneseLayer = await open(await asset("japanese-layer"));
  const alphabet = [
    "",
    ...new TextDecoder()
      .decode(await asset("alphabet"))
      .trimEnd()
      .split("\n"),
    " ",
  ];
  const merge = japaneseMerger(alphabet);

  return {
    /** Frames around the lines found when the picture is scaled to `side` pixels on its longer side. */
    async detect({ width, height, data }, side) {
      const boxes = await detector.run(new Image(width, height, 4, data), { maxSideLength: side });
      return boxes.map(({ points }) => frameOfQuad(points));
    },

    /** The letters of a strip. Each one's `at` is its place along the strip, from 0 to 1. */
    async read(strip, japanese) {
      const outputs = await recogniser.run({ x: toTensor(ort, strip) });
      const steps = stepsOf(outputs[recogniser.outputNames[0]]);
      let letters = decodeLetters(steps, alphabet);
      if (japanese) {
        const { chances } = await japaneseLayer.run({ features: outputs[FEATURES] });
        letters = merge(letters, steps, stepsOf(chances));
      }
      return letters.map(({ text, confidence, step }) => ({ text, confidence, at: (step + 0.5) / steps.length }));
    },
  };
}
