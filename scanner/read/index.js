import { cut } from "./frames.js";
import { STRIP_HEIGHT } from "./paddle.js";

const TESSERACT_LANGUAGE = { ja: "jpn", ko: "kor", fr: "fra" };
const join = (letters) => letters.map(({ text }) => text).join("");

function grey({ width, height, data }) {
  const values = Uint8Array.from({ length: width * height }, (_, pixel) => data[pixel * 4 + 1]);
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  return { width, height, mode: 7, data: values[0] < mean ? values.map((value) => 255 - value) : values };
}

/** Finds and reads every line of text in a picture. */
export async function readLines(picture, lang, { paddle, tesseract }, onProgress) {
  const language = TESSERACT_LANGUAGE[lang];
  if (language) await tesseract.load(language);
  const frames = await paddle.detect(picture);
  const lines = [];
  for (const frame of frames) {
    const strip = cut(picture, frame, Math.ceil((STRIP_HEIGHT * frame.width) / frame.height) + 8, STRIP_HEIGHT);
    const first = join(await paddle.read(strip));
    const second = language && !/\d00/.test(first) ? join(await tesseract.read(grey(strip), language)) : "";
    lines.push({ ...frame, text: second || first });
    onProgress(lines.length / frames.length);
  }
  return lines;
}
