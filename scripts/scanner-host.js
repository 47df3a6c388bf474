// Hosts the scanner page in a Playwright page the way a phone's WebView does: from file://, through postMessage.
import { pathToFileURL } from "node:url";
import { SCANNER_PAGE } from "./build-scanner.js";

/** Resolves to `scan(bytes, lang, onProgress)`, which gives the page's `result` or `error` message. */
export async function hostScanner(page) {
  let listener;
  const answer = (onProgress) =>
    new Promise((resolve, reject) => {
      page.once("crash", reject);
      listener = (message) => {
        if (message.type === "progress") return onProgress?.(message.value);
        page.off("crash", reject);
        resolve(message);
      };
    });

  await page.exposeFunction("postToHost", (text) => listener(JSON.parse(text)));
  await page.addInitScript("window.ReactNativeWebView = { postMessage: (text) => postToHost(text) }");
  await Promise.all([answer(), page.goto(pathToFileURL(SCANNER_PAGE).href)]);

  return async function scan(bytes, lang, onProgress) {
    // Browsers tell a picture's format from its bytes, whatever type the URL names.
    const data = JSON.stringify({ type: "scan", image: `data:image/jpeg;base64,${bytes.toString("base64")}`, lang });
    const [message] = await Promise.all([
      answer(onProgress),
      page.evaluate((data) => void document.dispatchEvent(new MessageEvent("message", { data })), data),
    ]);
    return message;
  };
}
