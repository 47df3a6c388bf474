import { expose } from "comlink";
import { createTesseract } from "../read/tesseract.js";
import { unpack } from "./assets.js";

let packedAsset;
const tesseract = createTesseract((name) => unpack(packedAsset, name));

expose({
  connect: (source) => void (packedAsset = source),
  read: tesseract.read,
});
