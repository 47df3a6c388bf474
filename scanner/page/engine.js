import { proxy, transfer, wrap } from "comlink";
import { packedAsset } from "./assets.js";

let workers;

function startWorker(name) {
  const source = new Blob([document.getElementById(name).textContent], { type: "text/javascript" });
  const worker = new Worker(URL.createObjectURL(source));
  const failed = new Promise((_, reject) => worker.addEventListener("error", ({ message }) => reject(Error(message))));
  return { calls: wrap(worker), failed };
}

/** Reads a picture from `loadPicture`. The workers start at the first scan and last as long as the page. */
export async function scanPicture({ original, pixels }, lang, onProgress) {
  workers ??= { paddle: startWorker("paddle-worker"), tesseract: startWorker("tesseract-worker") };
  const { paddle, tesseract } = workers;
  const host = proxy({
    asset: packedAsset,
    onProgress,
    loadTesseract: (language) => tesseract.calls.load(language, proxy(packedAsset)),
    readWithTesseract: (strip, language) => tesseract.calls.read(strip, language),
  });
  const scanning = paddle.calls.scan(transfer(pixels, [pixels.data.buffer]), lang, host);
  return { ...original, ...(await Promise.race([scanning, paddle.failed, tesseract.failed])) };
}
