import { expose } from "comlink";
import { createTesseract } from "../read/tesseract.js";
import { unpack } from "./assets.js";

let tesseract;

expose({
  load(language, packedAsset) {
    tesseract ??= createTesseract(async (name) => unpack(await packedAsset(name)));
    return tesseract.load(language);
  },
  read: (strip, language) => tesseract.read(strip, language),
});
