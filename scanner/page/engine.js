import { proxy, transfer, wrap } from "comlink";
import { packedAsset } from "./assets.js";

let paddle, tesseract;

function startWorker(name) {
  const source = new Blob([document.getElementById(name).textContent], { type: "text/javascript" });
  const worker = new Worker(URL.createObjectURL(source));
  const failed = new Promise((_, reject) => worker.addEventListener("error", ({ message }) => reject(Error(message))));
  return { calls: wrap(worker), failed };
}

// Only Korean and French need Tesseract, so its worker starts at the first call.
function readWithTesseract(strip, language) {
  if (!tesseract) {
    tesseract = startWorker("tesseract-worker");
    tesseract.calls.connect(proxy(packedAsset));
  }
  return Promise.race([tesseract.calls.read(strip, language), tesseract.failed]);
}

/** Reads a picture from `loadPicture`. The workers start at the first scan and last as long as the page. */
export async function scanPicture({ original, pixels }, lang, onProgress) {
  paddle ??= startWorker("paddle-worker");
  const host = proxy({ asset: packedAsset, onProgress, readWithTesseract });
  const scanning = paddle.calls.scan(transfer(pixels, [pixels.data.buffer]), lang, host);
  return { ...original, ...(await Promise.race([scanning, paddle.failed])) };
}
