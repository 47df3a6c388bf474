import { expose } from "comlink";
import * as ort from "onnxruntime-web/wasm";
import { findMenu } from "../layout/index.js";
import { readLines } from "../read/index.js";
import { loadPaddle } from "../read/paddle.js";
import { release } from "../read/release.js";
import { unpack } from "./assets.js";

let paddle;

async function load(host) {
  const asset = (name) => unpack(host.asset, name);
  ort.env.wasm.numThreads = 1;
  ort.env.wasm.wasmBinary = await asset("onnx-runtime");
  const loaded = await loadPaddle(ort, asset);
  release(ort.env.wasm.wasmBinary);
  return loaded;
}

expose({
  async scan(pixels, lang, host) {
    const tesseract = { read: (strip, language) => host.readWithTesseract(strip, language) };
    paddle ??= await load(host);
    const lines = await readLines(pixels, lang, { paddle, tesseract }, (value) => host.onProgress(value));
    return findMenu(lines, pixels);
  },
});
