// PP-OCRv4: the detector finds lines, and the recogniser reads digits, Latin letters and most kanji.
import { DetectionService, Image } from "paddleocr";
import { frameOfQuad } from "./frames.js";

export const STRIP_HEIGHT = 48;
const DETECTION = { channelOrder: "bgr", maxSideLength: 960, boxScoreThreshold: 0.5, unclipRatio: 1.8 };

function toTensor(ort, { width, height, data }) {
  const area = width * height;
  const values = new Float32Array(3 * area);
  for (let pixel = 0; pixel < area; pixel++) {
    for (let plane = 0; plane < 3; plane++) values[plane * area + pixel] = data[pixel * 4 + 2 - plane] / 127.5 - 1;
  }
  return new ort.Tensor("float32", values, [1, 3, height, width]);
}

function decode({ data, dims: [, steps, classes] }, alphabet) {
  const letters = [];
  let previous = 0;
  for (let step = 0; step < steps; step++) {
    const scores = data.subarray(step * classes, (step + 1) * classes);
    let best = 0;
    for (let index = 1; index < classes; index++) if (scores[index] > scores[best]) best = index;
    if (best !== 0 && best !== previous) {
      letters.push({ text: alphabet[best], confidence: scores[best], at: (step + 0.5) / steps });
    }
    previous = best;
  }
  return letters;
}

/** `asset(name)` gives the bytes of a model. */
export async function loadPaddle(ort, asset) {
  const open = async (name) => ort.InferenceSession.create(await asset(name));
  const detector = new DetectionService(ort, await open("detector"), DETECTION);
  const recogniser = await open("recogniser");
  const alphabet = [
    "",
    ...new TextDecoder()
      .decode(await asset("alphabet"))
      .trimEnd()
      .split("\n"),
    " ",
  ];

  return {
    async detect({ width, height, data }) {
      const boxes = await detector.run(new Image(width, height, 4, data));
      return boxes.map(({ points }) => frameOfQuad(points));
    },
    async read(strip) {
      const outputs = await recogniser.run({ [recogniser.inputNames[0]]: toTensor(ort, strip) });
      return decode(outputs[recogniser.outputNames[0]], alphabet);
    },
  };
}
